import type { ReactElement } from 'react';

import { lists } from '../../i18n/lists';
import { makeList } from '../../services/lists/lists.service';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';

export function NewListSheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactElement {
    return (
        <Sheet visible={visible} title={lists.newList} onClose={onClose}>
            <ListNameForm submitTitle={lists.create} onSubmit={(name) => makeList(name).then(onClose)} />
        </Sheet>
    );
}
