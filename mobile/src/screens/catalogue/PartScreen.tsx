import { type ReactElement, useDeferredValue } from 'react';

import { Callout } from '../../components/Callout';
import { ShowOnDrawing } from '../../components/drawings/ShowOnDrawing';
import { IconButton } from '../../components/IconButton';
import { PartManualMentions } from '../../components/manuals/PartManualMentions';
import { FitVerdict } from '../../components/machines/FitVerdict';
import { ListedInstead } from '../../components/machines/ListedInstead';
import { MachineBar } from '../../components/machines/MachineBar';
import { CompatibleModels } from '../../components/parts/CompatibleModels';
import { PartActions } from '../../components/parts/PartActions';
import { PartAvailability } from '../../components/parts/PartAvailability';
import { PartFacts } from '../../components/parts/PartFacts';
import { PartGallery } from '../../components/parts/PartGallery';
import { PartIdentity } from '../../components/parts/PartIdentity';
import { PartSkeleton } from '../../components/parts/PartSkeleton';
import { ReadView } from '../../components/ReadView';
import { QuotePartButton } from '../../components/requests/QuotePartButton';
import { Screen } from '../../components/Screen';
import { SpinPreview } from '../../components/spins/SpinPreview';
import { sharePartNumber } from '../../hooks/catalogue/sharePartNumber';
import { type KnownPart, usePart } from '../../hooks/catalogue/usePart';
import { parts } from '../../i18n/parts';
import type { ScreenProps } from '../../navigation/params';

/** What lies below the first screenful is drawn in the background, so that the top takes touches sooner. */
function PartDetails({ part, isUnconfirmed }: { part: KnownPart; isUnconfirmed: boolean }): ReactElement | null {
    const isTopDrawn = useDeferredValue(true, false);
    if (!isTopDrawn) return null;
    if (part.isSummary && isUnconfirmed)
        return <Callout tone="quiet" icon="cloud-offline-outline" message={parts.detailsNotOnDevice} />;
    if (part.isSummary) return <PartSkeleton />;
    return (
        <>
            <PartFacts part={part} />
            <PartManualMentions mentions={part.manualMentions} partNumber={part.partNumber} />
            <CompatibleModels part={part} />
        </>
    );
}

export function PartScreen({ route }: ScreenProps<'Part'>): ReactElement {
    const read = usePart(route.params.id);
    const { data } = read;
    const share = data && (
        <IconButton icon="share-outline" label={parts.share} onPress={() => void sharePartNumber(data)} />
    );

    return (
        <Screen
            key={route.params.id}
            scroll
            title={parts.title}
            read={read}
            actions={share}
            footer={data && <PartActions part={data} />}
        >
            <MachineBar />
            <ReadView read={read} skeleton={<PartSkeleton whole />}>
                {(part) => (
                    <>
                        <PartGallery part={part} />
                        <PartIdentity part={part} />
                        <FitVerdict part={part} isBrief />

                        <PartAvailability part={part} />
                        <ListedInstead part={part} />
                        {part.active && <QuotePartButton part={part} />}
                        <ShowOnDrawing partId={part.id} isInManuals={part.manualMentions.length > 0} />
                        <SpinPreview part={part} />
                        <PartDetails part={part} isUnconfirmed={read.isUnconfirmed} />
                    </>
                )}
            </ReadView>
        </Screen>
    );
}
