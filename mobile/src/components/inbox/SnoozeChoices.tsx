import { getChatHours } from '@contract/chat.contract';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { inbox } from '../../i18n/inbox';
import { formatDayAndTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

const USUAL_OPENING_HOUR = 8;

export function SnoozeChoices({ onPick }: { onPick(until: string): void }): ReactElement {
    const now = useNow();
    const openings = useRead(getChatHours, {}).data?.openings.map(({ opensAt }) => new Date(opensAt));
    const openingFrom = (day: Date): Date =>
        openings?.find((opening) => opening >= day) ?? setHours(day, USUAL_OPENING_HOUR);
    const { hour, hours, tomorrow, week } = inbox.snoozeTimes;
    const choices = [
        { title: hour, time: addHours(now, 1) },
        { title: hours, time: addHours(now, 3) },
        { title: tomorrow, time: openingFrom(startOfTomorrow()) },
        { title: week, time: openingFrom(nextMonday(startOfToday())) }
    ].map(({ title, time }) => ({ title, until: time.toISOString() }));
    return (
        <>
            <Card flush>
                {choices.map(({ title, until }) => (
                    <ListRow
                        key={title}
                        icon="alarm-outline"
                        title={title}
                        detail={formatDayAndTime(until)}
                        onPress={() => onPick(until)}
                    />
                ))}
                <ListRow
                    icon="chatbubble-outline"
                    title={inbox.untilNextMessage}
                    onPress={() => onPick('next_message')}
                />
            </Card>
            <AppText variant="small" ink="quiet">
                {inbox.snoozeHint}
            </AppText>
        </>
    );
}
