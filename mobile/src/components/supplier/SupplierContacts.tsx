import { getSupplier } from '@contract/supplier.contract';
import type { ReactElement } from 'react';

import { useRead } from '../../hooks/useRead';
import { ContactButton } from '../ContactButton';
import { Column } from '../Stack';

/** `otherwise` is drawn when the supplier has set no contacts, or they have never been loaded. */
export function SupplierContacts({ otherwise = null }: { otherwise?: ReactElement | null }): ReactElement | null {
    // Pinned: with no data signal, a phone call may still get through.
    const { phone, email, website } = useRead(getSupplier, {}, { keep: 'pinned' }).data ?? {};
    if (!phone && !email && !website) return otherwise;
    return (
        <Column>
            <ContactButton kind="phone" address={phone} />
            <ContactButton kind="email" address={email} />
            <ContactButton kind="website" address={website} />
        </Column>
    );
}
