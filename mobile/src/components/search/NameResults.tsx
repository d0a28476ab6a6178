import type { ModelSummary, NameMatches } from '@contract/catalogue.contract';
import type { NamedRef } from '@contract/parts.contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import { useManufacturerLink, useModelLink } from '../../hooks/catalogue/useCatalogueLinks';
import { themedStyles } from '../../hooks/usePalette';
import { catalogue } from '../../i18n/catalogue';
import { search } from '../../i18n/search';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ManufacturerCard } from '../catalogue/ManufacturerList';
import { ModelRow } from '../catalogue/ModelRow';
import { ChipRow } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { Section } from '../Section';
import { Column } from '../Stack';
import { Touchable, type TouchableProps } from '../Touchable';

const MODELS_SHOWN_AT_FIRST = 3;

interface RelatedLinkProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    title: string;
    detail: string;
}

function RelatedLink({ icon, title, detail, ...props }: RelatedLinkProps): ReactElement {
    return (
        <Touchable style={useStyles().link} {...props}>
            <Icon name={icon} size={20} ink="brand" />
            <Column gap="none" style={layout.words}>
                <AppText variant="label" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" ink="quiet" numberOfLines={1}>
                    {detail}
                </AppText>
            </Column>
        </Touchable>
    );
}

function ManufacturerLink({ maker }: { maker: NamedRef }): ReactElement {
    const link = useManufacturerLink(maker);
    return <RelatedLink icon="business-outline" title={maker.name} detail={search.related.manufacturer} {...link} />;
}

function ModelLink({ model }: { model: ModelSummary }): ReactElement {
    const detail = search.related.model(model.manufacturer.name);
    return <RelatedLink icon="build-outline" title={model.name} detail={detail} {...useModelLink(model)} />;
}

/** Matching makers and models on one line, so that the first part stays in view. */
export function NameStrip({ manufacturers, models }: NameMatches): ReactElement | null {
    const likely = models.filter(({ match }) => match !== 'partial');
    if (manufacturers.length + likely.length === 0) return null;
    return (
        <ChipRow>
            {manufacturers.map((maker) => (
                <ManufacturerLink key={maker.id} maker={maker} />
            ))}
            {likely.map((model) => (
                <ModelLink key={model.id} model={model} />
            ))}
        </ChipRow>
    );
}

/** The same in full, when they are what was most likely asked for. */
export function NameResults({ manufacturers, models }: NameMatches): ReactElement {
    const [limit, setLimit] = useState(MODELS_SHOWN_AT_FIRST);
    const isGuess = models[0]?.match === 'slip' || models[0]?.match === 'partial';
    const makerSection = manufacturers.length > 0 && (
        <Section key="makers" title={catalogue.manufacturers}>
            {manufacturers.map((maker) => (
                <ManufacturerCard key={maker.id} manufacturer={maker} />
            ))}
        </Section>
    );
    const modelSection = models.length > 0 && (
        <Section key="models" title={isGuess ? search.nearestModels : catalogue.models}>
            <Card flush>
                {models.slice(0, limit).map((model) => (
                    <ModelRow key={model.id} model={model} withManufacturer />
                ))}
                {models.length > limit && (
                    <Button look="plain" title={search.moreModels} onPress={() => setLimit(Infinity)} />
                )}
            </Card>
        </Section>
    );
    return <>{models[0]?.match === 'exact' ? [modelSection, makerSection] : [makerSection, modelSection]}</>;
}

const layout = StyleSheet.create({ words: { flexShrink: 1 } });
const useStyles = themedStyles((palette) => ({
    link: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: TOUCH_TARGET,
        maxWidth: 260,
        marginBottom: space.xs,
        paddingHorizontal: space.md - space.xs,
        borderRadius: radius.md,
        backgroundColor: palette.sunken
    }
}));
