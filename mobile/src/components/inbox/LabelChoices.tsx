import { listLabels, MAX_LABEL_LENGTH } from '@contract/inbox.contract';
import union from 'lodash/union';
import { type ReactElement, useState } from 'react';

import type { ConversationActions } from '../../hooks/chat/useInbox';
import { useRead } from '../../hooks/useRead';
import { inbox } from '../../i18n/inbox';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Stack';
import { TextField } from '../TextField';

/** Every label that the team uses, with this conversation's ticked. */
export function LabelChoices({
    labels = [],
    actions
}: {
    labels?: string[];
    actions: ConversationActions;
}): ReactElement {
    const inUse = useRead(listLabels, {}, { staleTime: 0 }).data?.items;
    const [typed, setTyped] = useState('');
    function add(): void {
        if (typed.trim()) actions.setLabel(typed, true);
        setTyped('');
    }
    return (
        <>
            <Row wrap>
                {union(inUse, labels).map((label) => (
                    <Chip
                        key={label}
                        icon="pricetag-outline"
                        text={label}
                        selected={labels.includes(label)}
                        disabled={actions.isBusy}
                        onPress={() => actions.setLabel(label, !labels.includes(label))}
                    />
                ))}
            </Row>
            <TextField
                label={inbox.newLabel}
                maxLength={MAX_LABEL_LENGTH}
                value={typed}
                trailing={<Button title={inbox.addLabel} look="plain" disabled={!typed.trim()} onPress={add} />}
                onChangeText={setTyped}
                onSubmitEditing={add}
            />
        </>
    );
}
