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
import { usePart } from '../../hooks/catalogue/usePart';
import { parts } from '../../i18n/parts';
import type { ScreenProps } from '../../navigation/params';

export function PartScreen({ route }: ScreenProps<'Part'>): ReactElement {
    const read = usePart(route.params.id);
    const { data } = read;
    // What lies below the first screenful is drawn in the background, so that the top takes touches sooner.
    const showsDetails = useDeferredValue(true, false);
    const share = data && (
        <IconButton icon="share-outline" label={parts.share} onPress={() => void sharePartNumber(data)} />
    );
    const awaitedDetails = read.isUnconfirmed ? (
        <Callout tone="quiet" icon="cloud-offline-outline" message={parts.detailsNotOnDevice} />
    ) : (
        <PartSkeleton />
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
                        {!showsDetails ? null : part.isSummary ? (
                            awaitedDetails
                        ) : (
                            <>
                                <PartFacts part={part} />
                                <PartManualMentions mentions={part.manualMentions} partNumber={part.partNumber} />
                                <CompatibleModels part={part} />
                            </>
                        )}
                    </>
                )}
            </ReadView>
        </Screen>
    );
}
