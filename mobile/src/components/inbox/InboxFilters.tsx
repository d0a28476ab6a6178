import { listLabels } from '@contract/inbox.contract';
import { type ReactElement, useState } from 'react';

import type { Inbox } from '../../hooks/chat/useInbox';
import { useTeam } from '../../hooks/chat/useTeam';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useUser';
import { inbox } from '../../i18n/inbox';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface FilterChipProps {
    title: string;
    icon: IconName;
    /** The first, which has no value, filters nothing. */
    choices: { value?: string; text: string; detail?: string }[];
    value: string | undefined;
    onOpen(): unknown;
    onChange(value: string | undefined): void;
}

function FilterChip({ title, icon, choices, value, onOpen, onChange }: FilterChipProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    function open(): void {
        onOpen();
        setIsOpen(true);
    }
    function choose(chosen: string | undefined): void {
        setIsOpen(false);
        onChange(chosen);
    }
    return (
        <>
            <Chip
                icon={icon}
                text={choices.find((choice) => choice.value === value)?.text ?? title}
                selected={value ? true : undefined}
                onPress={open}
            />
            <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
                <Card flush>
                    {choices.map((choice) => (
                        <ListRow
                            key={choice.value ?? ''}
                            title={choice.text}
                            detail={choice.detail}
                            trailing={choice.value === value && <Icon name="checkmark" ink="brand" />}
                            onPress={() => choose(choice.value)}
                        />
                    ))}
                </Card>
            </Sheet>
        </>
    );
}

export function InboxFilters({ filter, setFilter }: Pick<Inbox, 'filter' | 'setFilter'>): ReactElement {
    const agentId = useUser()?.id;
    const team = useTeam();
    const labels = useRead(listLabels, {});
    const holders = (team.data ?? []).map((agent) => ({
        value: agent.id,
        text: inbox.holder(agent, agentId),
        detail: agent.isAway ? inbox.away : undefined
    }));
    return (
        <ChipRow>
            <FilterChip
                title={inbox.heldBy}
                icon="person-outline"
                choices={[
                    { text: inbox.anyHolder },
                    { value: 'nobody', text: inbox.holder(null, agentId) },
                    ...holders
                ]}
                value={filter.holder}
                onOpen={team.refresh}
                onChange={(holder) => setFilter({ ...filter, holder })}
            />
            <FilterChip
                title={inbox.labels}
                icon="pricetag-outline"
                choices={[
                    { text: inbox.anyLabel },
                    ...(labels.data?.items ?? []).map((text) => ({ value: text, text }))
                ]}
                value={filter.label}
                onOpen={labels.refresh}
                onChange={(label) => setFilter({ ...filter, label })}
            />
        </ChipRow>
    );
}
