import { DateTime } from 'luxon';

import type { ChatHours } from '../../../contract/chat.contract';
import type { Settings } from '../../config/settings';

// Enough for a phone to say when the team is back after a fortnight without signal.
const OPENINGS_GIVEN = 14;
const DAYS_SEARCHED = 366;

export function upcomingHours(settings: Settings, now: Date): ChatHours {
    const { CHAT_HOURS, CHAT_TIME_ZONE: timeZone, CHAT_CLOSED_DATES } = settings;
    const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');
    const openings: ChatHours['openings'] = [];
    for (let days = 0; days < DAYS_SEARCHED && openings.length < OPENINGS_GIVEN; days++) {
        const day = today.plus({ days });
        const date = day.toFormat('yyyy-MM-dd');
        if (CHAT_CLOSED_DATES.includes(date)) continue;
        const at = (time: string): Date => DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
        for (const { weekdays, opens, closes } of CHAT_HOURS) {
            if (!weekdays.includes(day.weekday) || at(closes) <= now) continue;
            openings.push({ opensAt: at(opens).toISOString(), closesAt: at(closes).toISOString() });
        }
    }
    return { timeZone, openings };
}
