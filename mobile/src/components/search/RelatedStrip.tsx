import type { ModelSummary } from '@contract/catalogue.contract';
import { listManuals, MAX_MANUAL_QUERY_LENGTH } from '@contract/manuals.contract';
import type { NamedRef } from '@contract/parts.contract';
import { searchNames } from '@contract/search.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import { useManufacturerLink, useModelLink } from '../../hooks/catalogue/useCatalogueLinks';
import { themedStyles } from '../../hooks/usePalette';
import { useRead } from '../../hooks/useRead';
import { search } from '../../i18n/search';
import { AppText } from '../AppText';
import { ChipRow } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';
import { Touchable, type TouchableProps } from '../Touchable';

const MAX_MANUALS = 4;
const READ_OPTIONS = { keepPrevious: true, keep: 'never' } as const;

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

/** Matching makers, models and manuals, on one line so that the first part stays in view. */
export function RelatedStrip({ query }: { query: string }): ReactElement | null {
    const navigation = useNavigation();
    const names = useRead(searchNames, { query: { q: query } }, READ_OPTIONS).data;
    const manuals = useRead(listManuals, { query: { q: query.slice(0, MAX_MANUAL_QUERY_LENGTH) } }, READ_OPTIONS).data;
    if (!names?.manufacturers.length && !names?.models.length && !manuals?.items.length) return null;
    return (
        <ChipRow>
            {names?.manufacturers.map((maker) => (
                <ManufacturerLink key={maker.id} maker={maker} />
            ))}
            {names?.models.map((model) => (
                <ModelLink key={model.id} model={model} />
            ))}
            {manuals?.items.slice(0, MAX_MANUALS).map(({ id, title, manufacturer }) => (
                <RelatedLink
                    key={id}
                    icon="book-outline"
                    title={title}
                    detail={search.related.manual(manufacturer.name)}
                    onPress={() => navigation.navigate('Manual', { id })}
                />
            ))}
        </ChipRow>
    );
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
