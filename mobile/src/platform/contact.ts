import { PHONE_EXTENSION } from '@contract/accounts.contract';
import { openURL } from 'expo-linking';

export type ContactKind = 'phone' | 'email' | 'website';

const LINKS: Record<ContactKind, (address: string) => string> = {
    // "+44 (0)20…" is dialled without its nought. A comma makes the dialler pause before an extension.
    phone(written) {
        const [number = '', extension] = written.split(PHONE_EXTENSION);
        const digits = number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '');
        return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
    },
    email: (address) => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`,
    website: (address) => address
};

/** Hands over to the dialler, the mail app or the browser. Rejects when the device has none. */
export async function openContact(kind: ContactKind, address: string): Promise<void> {
    await openURL(LINKS[kind](address));
}
