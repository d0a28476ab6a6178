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

const pickFor = (pickingFor?: string): void => useListsStore.setState({ pickingFor });
const close = (): void => pickFor(undefined);

export interface AddToListButtonProps extends Pick<ButtonProps, 'look' | 'style'> {
    part: PartSummary;
    /** Tells apart two buttons for the same part on one screen, so that only one opens its picker. */
    place?: number;
}

/** A guest signs in first. A sheet that holds this button must hide while its screen is not focused. */
export function AddToListButton({ part, place = 0, ...button }: AddToListButtonProps): ReactElement {
    const afterSignIn = useSignInGate();
    const name = `${part.id} ${place}`;
    const isPicking = useListsStore((state) => state.pickingFor === name);
    const isFocused = useIsFocused();

    async function add(): Promise<void> {
        if (await confirmFit([part], fit.addAnyway)) afterSignIn(() => pickFor(name));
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
