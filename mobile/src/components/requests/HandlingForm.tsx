import { MAX_AGENT_NOTE_LENGTH, type SupplierRequest } from '@contract/requests.contract';
import { type ReactElement, useState } from 'react';

import { type RequestHandling, useRequestHandling } from '../../hooks/requests/useRequestHandling';
import { useUser } from '../../hooks/useUser';
import { common } from '../../i18n/common';
import { queue, requests } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { PartCard } from '../catalogue/PartCard';
import { HolderTag } from '../inbox/ConversationTags';
import { Section } from '../Section';
import { Column, Row } from '../Stack';
import { TextField } from '../TextField';
import { ChoiceChips } from './ChoiceChips';
import { RequestPartPicker } from './RequestPartPicker';

function LinkedPart({ request, handling }: { request: SupplierRequest; handling: RequestHandling }): ReactElement {
    const { part, partError, edit } = handling;
    const [isPicking, setIsPicking] = useState(false);
    return (
        <Column>
            <AppText variant="label">{requests.identifiedPart}</AppText>
            {part && <PartCard part={part} />}
            <Row wrap>
                <Button
                    title={part ? queue.changePart : queue.linkPart}
                    look="secondary"
                    icon="search"
                    onPress={() => setIsPicking(true)}
                />
                {part && <Button title={queue.unlinkPart} look="plain" onPress={() => edit({ part: null })} />}
            </Row>
            <Callout message={partError} />
            <RequestPartPicker
                request={request}
                visible={isPicking}
                onPick={(picked) => edit({ part: picked })}
                onClose={() => setIsPicking(false)}
            />
        </Column>
    );
}

export function HandlingForm({ request }: { request: SupplierRequest }): ReactElement {
    const handling = useRequestHandling(request);
    const { status, statusChoices, note, edit } = handling;
    const isMine = request.assignee?.id === useUser()?.id;
    const linked = request.kind === 'part_id' ? request.identifiedPart?.partNumber : undefined;
    return (
        <Section
            title={queue.handle}
            action={
                <Column>
                    <HolderTag assignee={request.assignee} />
                </Column>
            }
        >
            <Column gap="md">
                <Column gap="none">
                    <AppText variant="label">{queue.status}</AppText>
                    <ChoiceChips
                        label={queue.status}
                        choices={statusChoices}
                        value={status}
                        textOf={(choice) => requests.statuses[choice]}
                        onChange={(choice) => edit({ status: choice })}
                    />
                    {statusChoices.length > 1 && (
                        <AppText variant="small" ink="quiet">
                            {queue.statusHint}
                        </AppText>
                    )}
                </Column>
                {handling.canLinkPart && <LinkedPart request={request} handling={handling} />}
                <TextField
                    label={queue.note}
                    multiline
                    maxLength={MAX_AGENT_NOTE_LENGTH}
                    value={note}
                    onChangeText={(text) => edit({ note: text })}
                />
                {handling.isOvertaken && (
                    <Callout message={queue.overtaken(requests.statuses[request.status], linked, request.agentNote)} />
                )}
                <Callout message={handling.failure} />
                <Button
                    title={common.save}
                    disabled={!handling.hasChanges}
                    busy={handling.isSaving}
                    onPress={handling.save}
                />
                <Button
                    title={isMine ? queue.giveUp : queue.take}
                    look="plain"
                    disabled={handling.isSaving}
                    onPress={() => handling.setHeld(!isMine)}
                />
            </Column>
        </Section>
    );
}
