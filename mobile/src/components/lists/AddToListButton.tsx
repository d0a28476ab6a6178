import type { PartSummary } from '@contract/parts.contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { addToList } from '../../hooks/lists/useListActions';
import { useLists } from '../../hooks/lists/useLists';
import { useSignInGate } from '../../hooks/useSignInGate';
import { lists } from '../../i18n/lists';
import { itemFor } from '../../services/lists/listEdits';
import { type ListRef, makeList } from '../../services/lists/lists.service';
import { useListsStore } from '../../stores/lists.store';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';

const pickFor = (pickingForPartId?: string): void => useListsStore.setState({ pickingForPartId });
const close = (): void => pickFor(undefined);

function ListPicker({ part }: { part: PartSummary }): ReactElement {
    const read = useLists();
    const [wantsNew, setWantsNew] = useState(false);
    const add = (list: ListRef): Promise<void> => addToList(list, part).then(close);

    if (wantsNew || read.data?.length === 0) {
        return (
            <Sheet visible title={lists.newList} onClose={close}>
                <ListNameForm submitTitle={lists.createAndAdd} onSubmit={(name) => makeList(name).then(add)} />
            </Sheet>
        );
    }
    return (
        <Sheet visible title={lists.addToList} onClose={close}>
            <Button title={lists.newList} icon="add" look="secondary" onPress={() => setWantsNew(true)} />
            <ReadView read={read}>
                {(all) => (
                    <Card flush>
                        {all.map((list) => (
                            <ListRow
                                key={list.id}
                                icon="list"
                                title={list.name}
                                detail={lists.holds(list.itemCount, itemFor(list, part.id)?.quantity)}
                                trailing={<Icon name="add-circle-outline" ink="brand" />}
                                onPress={() => void add(list)}
                            />
                        ))}
                    </Card>
                )}
            </ReadView>
        </Sheet>
    );
}

/** A guest signs in first. A sheet that holds this button must hide while its screen is not focused. */
export function AddToListButton({
    part,
    ...button
}: { part: PartSummary } & Pick<ButtonProps, 'look' | 'style'>): ReactElement {
    const afterSignIn = useSignInGate();
    const isPicking = useListsStore((state) => state.pickingForPartId === part.id);
    const isFocused = useIsFocused();
    return (
        <>
            <Button
                title={lists.addToList}
                icon="add"
                {...button}
                onPress={() => afterSignIn(() => pickFor(part.id))}
            />
            {isPicking && isFocused && <ListPicker part={part} />}
        </>
    );
}
