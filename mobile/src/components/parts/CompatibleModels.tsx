import { MAX_FILTER_LENGTH, type PartDetail } from '@contract/catalogue.contract';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { MODELS_SHOWN_AT_FIRST, useCompatibleModels } from '../../hooks/catalogue/useCompatibleModels';
import { common, countOf } from '../../i18n/common';
import { parts } from '../../i18n/parts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FitmentNote } from '../catalogue/FitmentNote';
import { ModelRow } from '../catalogue/ModelRow';
import { FilterBox } from '../FilterBox';
import { Section } from '../Section';

export function CompatibleModels({ part }: { part: PartDetail }): ReactElement {
    const [filter, setFilter] = useState('');
    const { models, rest, showMore } = useCompatibleModels(part, filter);

    function remark(): string | undefined {
        if (rest === 'unavailable') return common.restNotOnDevice;
        if (models.length > 0 || rest !== 'none') return undefined;
        return part.modelCount === 0 ? parts.noModelsListed : parts.noCompatibleMatch(filter.trim());
    }

    const count = part.modelCount > 0 && (
        <AppText variant="small" ink="quiet">
            {countOf(part.modelCount, 'model')}
        </AppText>
    );

    return (
        <Section title={parts.compatibleModels} action={count}>
            {part.modelCount > MODELS_SHOWN_AT_FIRST && (
                <FilterBox
                    label={parts.filterCompatible}
                    maxLength={MAX_FILTER_LENGTH}
                    value={filter}
                    onChangeText={setFilter}
                />
            )}
            <Card flush>
                {models.map((model, index) => (
                    <Fragment key={model.id}>
                        {model.manufacturerId !== models[index - 1]?.manufacturerId && (
                            <AppText variant="label" ink="brand" role="heading" aria-level={3} style={styles.maker}>
                                {model.manufacturer.name}
                            </AppText>
                        )}
                        <ModelRow model={model}>
                            <FitmentNote note={model.note} />
                        </ModelRow>
                    </Fragment>
                ))}
                {remark() && (
                    <AppText variant="small" ink="quiet" style={styles.remark}>
                        {remark()}
                    </AppText>
                )}
                {(rest === 'folded' || rest === 'loading') && (
                    <Button look="plain" title={parts.showMoreModels} busy={rest === 'loading'} onPress={showMore} />
                )}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    maker: { paddingHorizontal: space.md, paddingTop: space.sm },
    remark: { paddingHorizontal: space.md, paddingVertical: space.md - space.xs }
});
