import { MAX_CHOSEN_MAKERS } from '@contract/feed.contract';
import union from 'lodash/union';
import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

import { type CatalogueChoice, chooseCatalogue, useCatalogueSize } from '../../hooks/catalogue/useCatalogueCopy';
import { useManufacturers } from '../../hooks/catalogue/useManufacturers';
import { catalogueCopy as words } from '../../i18n/catalogueCopy';
import { common } from '../../i18n/common';
import { formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { ManufacturerPicker } from './ManufacturerPicker';

const KEEPS: CatalogueChoice['keep'][] = ['all', 'makers', 'none'];

function ChosenMakers({ ids, onChange }: { ids: string[]; onChange(ids: string[]): void }): ReactElement {
    const [isPicking, setIsPicking] = useState(false);
    const chosen = useManufacturers().data?.filter(({ id }) => ids.includes(id));
    return (
        <Row wrap>
            {chosen?.map(({ id, name }) => (
                <Chip
                    key={id}
                    icon="close"
                    text={name}
                    label={words.removeMaker(name)}
                    onPress={() => onChange(without(ids, id))}
                />
            ))}
            {ids.length < MAX_CHOSEN_MAKERS && (
                <Chip icon="add" text={words.addMaker} onPress={() => setIsPicking(true)} />
            )}
            <ManufacturerPicker
                visible={isPicking}
                onPick={({ id }) => onChange(union(ids, [id]))}
                onClose={() => setIsPicking(false)}
            />
        </Row>
    );
}

export function CatalogueChoiceSheet({
    current,
    onClose
}: {
    current: CatalogueChoice;
    onClose(): void;
}): ReactElement {
    const [choice, setChoice] = useState(current);
    const sizing = useCatalogueSize(choice);
    const size = sizing?.data;
    const withoutSize = sizing?.isOutOfReach ? words.sizeUnknown : words.sizing;

    function save(): void {
        void chooseCatalogue(choice, size !== undefined);
        onClose();
    }

    return (
        <Sheet visible title={words.change} onClose={onClose}>
            <Card flush>
                <Column gap="none" role="radiogroup" aria-label={words.change}>
                    {KEEPS.map((keep) => (
                        <ListRow
                            key={keep}
                            {...words.choices[keep]}
                            role="radio"
                            aria-checked={keep === choice.keep}
                            leading={
                                <Icon
                                    name={keep === choice.keep ? 'radio-button-on' : 'radio-button-off'}
                                    ink="brand"
                                />
                            }
                            trailing={false}
                            onPress={() => setChoice({ ...choice, keep })}
                        />
                    ))}
                </Column>
            </Card>
            {choice.keep === 'makers' && (
                <ChosenMakers ids={choice.makerIds} onChange={(makerIds) => setChoice({ ...choice, makerIds })} />
            )}
            {sizing && (
                <AppText variant="small" ink="quiet" aria-live="polite">
                    {size
                        ? words.size(size.parts, formatBytes(size.sentBytes), formatBytes(size.storedBytes))
                        : withoutSize}
                </AppText>
            )}
            <Button
                title={common.save}
                disabled={choice.keep === 'makers' && choice.makerIds.length === 0}
                onPress={save}
            />
        </Sheet>
    );
}
