import type { PartSummary } from '@contract/parts.contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useMachineInHand } from '../../hooks/machines/useMachines';
import { queueQuote } from '../../hooks/requests/useQuoteRequest';
import { useContractForm } from '../../hooks/useContractForm';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useUser } from '../../hooks/useUser';
import { fit, machines } from '../../i18n/machines';
import { quotes } from '../../i18n/requests';
import { confirmFit } from '../../services/machines/fit.service';
import { AppText } from '../AppText';
import { FormSheet } from '../accounts/FormSheet';
import { Button } from '../Button';
import { PartLine } from '../catalogue/PartCard';
import { LineFields, lineFormSchema } from '../lists/LineFields';

function QuotePartSheet({ part, onClose }: { part: PartSummary; onClose(): void }): ReactElement {
    const navigation = useNavigation();
    const machine = useMachineInHand();
    const form = useContractForm(lineFormSchema, { quantity: '1', note: '' }, async (line) => {
        await queueQuote({ listName: part.partNumber }, [{ ...line, partId: part.id }], machine);
        onClose();
        navigation.navigate('MyRequests');
    });
    return (
        <FormSheet title={quotes.thisPart} submitTitle={quotes.confirm} form={form} onClose={onClose}>
            <PartLine part={part} />
            {machine && (
                <AppText variant="small" ink="quiet">
                    {machines.quoteIsFor(machine)}
                </AppText>
            )}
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

    async function open(): Promise<void> {
        if (await confirmFit([part], fit.quoteAnyway)) whenSignedIn(() => setIsOpen(true));
    }

    return (
        <>
            <Button
                title={quotes.thisPart}
                icon="document-text-outline"
                look="secondary"

                onPress={() => void open()}
            />
            {isOpen && isFocused && <QuotePartSheet part={part} onClose={() => setIsOpen(false)} />}
        </>
    );
}
