import type { PartsList } from '@contract/lists.contract';
import { type ReactElement, useState } from 'react';

import { shareList } from '../../hooks/lists/shareParts';
import { deleteAfterAsking } from '../../hooks/lists/useListActions';
import { confirmDiscard, useQueuedWrites } from '../../hooks/useWrites';
import { common } from '../../i18n/common';
import { lists } from '../../i18n/lists';
import { giveListName } from '../../services/lists/lists.service';
import { listWrite } from '../../services/lists/listWrite';
import { Card } from '../Card';
import { IconButton, type IconButtonProps } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';

export interface ListOptionsProps extends Pick<IconButtonProps, 'fill'> {
    list: PartsList;
    onDeleted?(): void;
}

/** A button that opens what can be done to a whole list. */
export function ListOptions({ list, fill, onDeleted }: ListOptionsProps): ReactElement {
    const [shown, setShown] = useState<'menu' | 'rename'>();
    const close = (): void => setShown(undefined);
    const unsent = useQueuedWrites(listWrite).filter(({ payload }) => payload.listId === list.id);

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
                            icon="share-outline"
                            title={lists.share}
                            onPress={() => void shareList(list).then(close)}
                        />
                        {unsent.length > 0 && (
                            <ListRow
                                icon="arrow-undo-outline"
                                title={lists.discardUnsent(unsent.length)}
                                onPress={() => void confirmDiscard(unsent).then(close)}
                            />
                        )}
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
