import type { ModelSummary } from '@contract/catalogue.contract';
import { type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import type { ModelFilter, ModelsView } from '../../hooks/catalogue/useModels';
import { useBackToTop } from '../../hooks/useBackToTop';
import { catalogue } from '../../i18n/catalogue';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { TextCardList } from '../CardList';
import { SkeletonCards } from '../Skeleton';
import { Column } from '../Stack';
import { StateMessage } from '../StateMessage';
import { ModelCard } from './ModelRow';
import { OtherWaysToFind } from './OtherWaysToFind';

const idOf = ({ id }: ModelSummary): string => id;
const renderModel = ({ item }: { item: ModelSummary }): ReactElement => <ModelCard model={item} />;

export function ModelList({ view, filter }: { view: ModelsView; filter: ModelFilter }): ReactElement {
    const { read, manufacturer, nearest } = view;
    const { text, equipmentType } = filter;
    const list = useRef<FlatList<ModelSummary>>(null);
    useBackToTop(list, `${equipmentType} ${text}`);

    const otherWays = manufacturer && <OtherWaysToFind manufacturer={manufacturer} model={text.trim()} />;
    const aroundNearest = {
        ListHeaderComponent: (
            <View style={styles.notice}>
                <Callout tone="info" icon="information-circle-outline" message={catalogue.nearest} />
            </View>
        ),
        ListFooterComponent: (
            <Column style={styles.otherWays}>
                <AppText variant="subheading" centred>
                    {catalogue.noneOfThese}
                </AppText>
                {otherWays}
            </Column>
        )
    };

    return (
        <TextCardList
            ref={list}
            read={read}
            data={read.data}
            keyExtractor={idOf}
            renderItem={renderModel}
            {...(nearest && aroundNearest)}
            ListEmptyComponent={
                read.status === 'loading' ? (
                    <SkeletonCards picture={0} flush />
                ) : (
                    <StateMessage
                        icon="search-outline"
                        title={text || equipmentType ? catalogue.noModelMatch : catalogue.noModels}
                        hint={catalogue.noModelHint}
                    >
                        {otherWays}
                    </StateMessage>
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    notice: { paddingBottom: space.sm },
    otherWays: { paddingTop: space.lg }
});
