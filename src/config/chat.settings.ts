import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { IANAZone } from 'luxon';
import { z } from 'zod';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const DAY = `(${DAYS.join('|')})`;
const TIME = '((?:[01]\\d|2[0-3]):[0-5]\\d|24:00)';
const SHIFT = new RegExp(`^${DAY}(?:-${DAY})? +${TIME}-${TIME}$`);

const commaSeparated = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const shift = z
    .string()
    .toLowerCase()
    .regex(SHIFT, 'Write hours like "Mon-Fri 08:00-17:30, Sat 09:00-12:00"')
    .transform((text) => {
        const [, firstDay = '', lastDay = firstDay, opens = '', closes = ''] = SHIFT.exec(text) ?? [];
        const first = DAYS.indexOf(firstDay);
        // A run of days may cross the weekend, as Sun-Thu does. Monday is 1.
        const count = ((DAYS.indexOf(lastDay) - first + 7) % 7) + 1;
        return { weekdays: range(count).map((offset) => ((first + offset) % 7) + 1), opens, closes };
    })
    .refine(({ opens, closes }) => opens < closes, 'Closing must follow opening; split a night shift at 24:00');

export const chatSettings = {
    CHAT_HOURS: commaSeparated
        .pipe(z.array(shift))
        .transform((shifts) => sortBy(shifts, 'opens'))
        .prefault('Mon-Fri 08:00-17:30'),
    CHAT_TIME_ZONE: z
        .string()
        .refine((zone) => IANAZone.isValidZone(zone), 'Name a time zone, such as Europe/London')
        .default('Europe/London'),
    CHAT_ABSENT_MINUTES: z.coerce.number().pipe(z.int32().min(1)).default(15),
    CHAT_CLOSED_DATES: commaSeparated.pipe(z.array(z.iso.date('Write dates like 2027-12-25'))).default([])
};
