import { type ReactElement, useState } from 'react';

import { useLists } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import { itemFor } from '../../services/lists/listEdits';
import { type ListRef, makeList } from '../../services/lists/lists.service';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';

export interface ListPickerProps {
    /** Each list then says how many of this part it holds. */
    partId?: string;
    onPick(list: ListRef): unknown;
    onClose(): void;
}

export function ListPicker({ partId = '', onPick, onClose }: ListPickerProps): ReactElement {
    const read = useLists();
    const [wantsNew, setWantsNew] = useState(false);

    if (wantsNew || read.data?.length === 0) {
        return (
            <Sheet visible title={lists.newList} onClose={onClose}>
                <ListNameForm submitTitle={lists.createAndAdd} onSubmit={(name) => makeList(name).then(onPick)} />
            </Sheet>
        );
    }
    return (
        <Sheet visible title={lists.addToList} onClose={onClose}>
            <Button title={lists.newList} icon="add" look="secondary" onPress={() => setWantsNew(true)} />
            <ReadView read={read}>
                {(all) => (
                    <Card flush>
                        {all.map((list) => (
                            <ListRow
                                key={list.id}
                                icon="list"
                                title={list.name}
                                detail={lists.holds(list.itemCount, itemFor(list, partId)?.quantity)}
                                trailing={<Icon name="add-circle-outline" ink="brand" />}
                                onPress={() => void onPick(list)}
                            />
                        ))}
                    </Card>
                )}
            </ReadView>
        </Sheet>
    );
}
