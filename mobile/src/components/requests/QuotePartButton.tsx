import type { PartSummary } from '@contract/parts.contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { queueQuote } from '../../hooks/requests/useQuoteRequest';
import { useContractForm } from '../../hooks/useContractForm';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useUser } from '../../hooks/useUser';
import { quotes } from '../../i18n/requests';
import { FormSheet } from '../accounts/FormSheet';
import { Button } from '../Button';
import { PartLine } from '../catalogue/PartCard';
import { LineFields, lineFormSchema } from '../lists/LineFields';

function QuotePartSheet({ part, onClose }: { part: PartSummary; onClose(): void }): ReactElement {
    const navigation = useNavigation();
    const form = useContractForm(lineFormSchema, { quantity: '1', note: '' }, async (line) => {
        await queueQuote({ listName: part.partNumber }, [{ ...line, partId: part.id }]);
        onClose();
        navigation.navigate('MyRequests');
    });
    return (
        <FormSheet title={quotes.thisPart} submitTitle={quotes.confirm} form={form} onClose={onClose}>
            <PartLine part={part} />
            <LineFields form={form} />
        </FormSheet>
    );
}

/** Asks for a quote of one part, with no list. A guest signs in first. */
export function QuotePartButton({ part }: { part: PartSummary }): ReactElement | null {
    const whenSignedIn = useSignInGate();
    const [isOpen, setIsOpen] = useState(false);
    const isFocused = useIsFocused();
    if (useUser()?.role === 'agent') return null;
    return (
        <>
            <Button
                title={quotes.thisPart}
                icon="document-text-outline"
                look="secondary"

                onPress={() => whenSignedIn(() => setIsOpen(true))}
            />
            {isOpen && isFocused && <QuotePartSheet part={part} onClose={() => setIsOpen(false)} />}
        </>
    );
}
