import { readSettings } from '../../src/config/settings';
import { upcomingHours } from '../../src/services/chat/hours.service';

const openingsAt = (now: string, environment = {}) =>
    upcomingHours(readSettings(environment), new Date(now)).openings.map(({ opensAt, closesAt }) =>
        [opensAt, closesAt].map((time) => time.slice(5, 16)).join(' to ')
    );

test('the current spell comes first, and the next follows a change of the clocks', () => {
    expect(openingsAt('2027-03-26T17:29:00Z').slice(0, 2)).toEqual([
        '03-26T08:00 to 03-26T17:30',
        '03-29T07:00 to 03-29T16:30'
    ]);
    expect(openingsAt('2027-03-26T17:30:00Z')[0]).toBe('03-29T07:00 to 03-29T16:30');
});

test('hours, time zone and closed dates are settings', () => {
    const environment = {
        CHAT_HOURS: 'Sun-Thu 14:00-24:00, Sat-Mon 07:00-12:00',
        CHAT_TIME_ZONE: 'Asia/Qatar',
        CHAT_CLOSED_DATES: '2027-01-09'
    };
    expect(openingsAt('2027-01-07T22:00:00Z', environment).slice(0, 2)).toEqual([
        '01-10T04:00 to 01-10T09:00',
        '01-10T11:00 to 01-10T21:00'
    ]);
});

test.each([
    { CHAT_HOURS: 'weekdays' },
    { CHAT_HOURS: 'Mon 17:00-09:00' },
    { CHAT_TIME_ZONE: 'Mars/Olympus' },
    { CHAT_CLOSED_DATES: '25 December' }
])('%p is refused by name', (environment) => {
    expect(() => readSettings(environment)).toThrow(Object.keys(environment)[0]);
});
