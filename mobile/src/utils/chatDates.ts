import type { ChatHours } from '@contract/chat.contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { chat } from '../i18n/chat';
import { formatDay, formatTime } from './format';

const DAYS_NAMED = 6;

export function describeDay(time: string, now: number): string {
    const daysAgo = differenceInCalendarDays(now, time);
    if (daysAgo === 0) return chat.today;
    if (daysAgo === 1) return chat.yesterday;
    return daysAgo > 0 && daysAgo <= DAYS_NAMED ? format(time, 'EEEE') : formatDay(time);
}

/** When the team is next at the desk, in the phone's time. Nothing while it is there, or when that is not known. */
export function describeNextOpening({ openings }: ChatHours, now: number): string | undefined {
    const opensAt = openings.find(({ closesAt }) => Date.parse(closesAt) > now)?.opensAt;
    if (!opensAt || Date.parse(opensAt) <= now) return undefined;
    const days = differenceInCalendarDays(opensAt, now);
    const day =
        [chat.laterToday, chat.tomorrow][days] ??
        chat.onDay(days <= DAYS_NAMED ? format(opensAt, 'EEEE') : formatDay(opensAt));
    return chat.opening(day, formatTime(opensAt));
}
