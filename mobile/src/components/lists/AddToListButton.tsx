import type { PartSummary } from '@contract/parts.contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addToList } from '../../hooks/lists/useListActions';
import { useSignInGate } from '../../hooks/useSignInGate';
import { lists } from '../../i18n/lists';
import { fit } from '../../i18n/machines';
import { confirmFit } from '../../services/machines/fit.service';
import { useListsStore } from '../../stores/lists.store';
import { Button, type ButtonProps } from '../Button';
import { ListPicker } from './ListPicker';

const pickFor = (pickingForPartId?: string): void => useListsStore.setState({ pickingForPartId });
const close = (): void => pickFor(undefined);

/** A guest signs in first. A sheet that holds this button must hide while its screen is not focused. */
export function AddToListButton({
    part,
    ...button
}: { part: PartSummary } & Pick<ButtonProps, 'look' | 'style'>): ReactElement {
    const afterSignIn = useSignInGate();
    const isPicking = useListsStore((state) => state.pickingForPartId === part.id);
    const isFocused = useIsFocused();

    async function add(): Promise<void> {
        if (await confirmFit([part], fit.addAnyway)) afterSignIn(() => pickFor(part.id));
    }

    return (
        <>
            <Button title={lists.addToList} icon="add" {...button} onPress={() => void add()} />
            {isPicking && isFocused && (
                <ListPicker partId={part.id} onPick={(list) => addToList(list, part).then(close)} onClose={close} />
            )}
        </>
    );
}
