import type { ReactElement } from 'react';

import { supplier } from '../i18n/supplier';
import { type ContactKind, openContact } from '../platform/contact';
import { showToast } from '../stores/overlays.store';
import { Button } from './Button';

const ICONS = { phone: 'call-outline', email: 'mail-outline', website: 'globe-outline' } as const;

/** Tap to ring, e-mail or visit. Nothing is drawn without an address. */
export function ContactButton({ kind, address }: { kind: ContactKind; address?: string | null }): ReactElement | null {
    if (!address) return null;
    const open = (): void =>
        void openContact(kind, address).catch(() =>
            showToast({ message: supplier.cannotOpen(address), tone: 'danger' })
        );
    return (
        <Button title={address.replace(/^https?:\/\/|\/$/g, '')} icon={ICONS[kind]} look="secondary" onPress={open} />
    );
}
