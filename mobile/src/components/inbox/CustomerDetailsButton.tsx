import type { InboxEntry } from '@contract/inbox.contract';
import { type ReactElement, useState } from 'react';

import { inbox } from '../../i18n/inbox';
import { Card } from '../Card';
import { ContactButton } from '../ContactButton';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export function CustomerDetailsButton({ customer }: Pick<InboxEntry, 'customer'>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon="person-outline" label={inbox.details} onPress={() => setIsOpen(true)} />
            <Sheet visible={isOpen} title={inbox.details} onClose={() => setIsOpen(false)}>
                <Card flush>
                    <ListRow icon="person-outline" title={customer.displayName} detail={customer.companyName} />
                </Card>
                <ContactButton kind="phone" address={customer.phone} />
                <ContactButton kind="email" address={customer.contactEmail} />
            </Sheet>
        </>
    );
}
