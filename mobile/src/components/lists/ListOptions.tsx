import type { PartsList } from '@contract/lists.contract';
import { type ReactElement, useState } from 'react';

import { deleteAfterAsking } from '../../hooks/lists/useListActions';
import { common } from '../../i18n/common';
import { lists } from '../../i18n/lists';
import { giveListName } from '../../services/lists/lists.service';
import { Card } from '../Card';
import { IconButton, type IconButtonProps } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';

export interface ListOptionsProps extends Pick<IconButtonProps, 'fill'> {
    list: PartsList;
    onDeleted?(): void;
}

/** A button that opens Rename and Delete. */
export function ListOptions({ list, fill, onDeleted }: ListOptionsProps): ReactElement {
    const [shown, setShown] = useState<'menu' | 'rename'>();
    const close = (): void => setShown(undefined);

    async function remove(): Promise<void> {
        if (!(await deleteAfterAsking(list))) return;
        close();
        onDeleted?.();
    }

    return (
        <>
            <IconButton
                icon="ellipsis-horizontal"
                fill={fill}
                label={lists.optionsFor(list.name)}
                onPress={() => setShown('menu')}
            />
            <Sheet visible={shown !== undefined} title={shown === 'rename' ? lists.rename : list.name} onClose={close}>
                {shown === 'rename' ? (
                    <ListNameForm
                        name={list.name}
                        submitTitle={common.save}
                        onSubmit={(name) => giveListName(list, name).then(close)}
                    />
                ) : (
                    <Card flush>
                        <ListRow icon="create-outline" title={lists.rename} onPress={() => setShown('rename')} />
                        <ListRow
                            icon="trash-outline"
                            tone="danger"
                            title={lists.delete}
                            onPress={() => void remove()}
                        />
                    </Card>
                )}
            </Sheet>
        </>
    );
}
