import fc from 'fast-check';

import type { Message } from '../../contract/chat.contract';
import { buildTimeline, type TimelineSources } from '../../mobile/src/services/chat/timeline';
import { MESSAGES_KEPT, transcriptToKeep } from '../../mobile/src/services/chat/transcript';
import { describeDay, describeNextOpening } from '../../mobile/src/utils/chatDates';
import { splitLinks } from '../../mobile/src/utils/splitLinks';

const at = (day: number, hour: number, minute = 0) => new Date(2027, 0, day, hour, minute);

function message(seq: number, senderId: string, day = 6, text = `Text ${seq}`) {
    const createdAt = at(day, 9).toISOString();
    return { id: `m${seq}`, seq, channelId: 'ana', senderId, senderName: senderId, text, createdAt } as Message;
}

function outline(sources: Partial<TimelineSources<string>>) {
    const nothing = { messages: [], unsent: [], notes: [], unsentNotes: [], readSeq: { customer: 0, team: 0 } };
    return buildTimeline<string>({ ...nothing, side: 'customer', ...sources }).map((row) => {
        if (row.type === 'message') return `${row.key}${row.isOurs && row.isRead ? ' read' : ''}`;
        return row.type === 'author' ? row.name : row.type;
    });
}

describe('the timeline', () => {
    test('marks days, agents, what was read and where the unread begin', () => {
        const messages = [
            message(1, 'ana', 5),
            message(2, 'ana'),
            message(3, 'bo'),
            message(4, 'bo'),
            message(5, 'cy')
        ];
        expect(outline({ messages, readSeq: { customer: 2, team: 1 }, dividerSeq: 3 }).join()).toBe(
            'day,m1 read,day,m2,unread,bo,m3,m4,cy,m5'
        );
    });

    test('shows a message once when it is both queued and stored, and puts the unsent last', () => {
        const write = (id: string) => ({ id, payload: { channelId: 'ana', text: id }, state: 'waiting' }) as any;
        expect(outline({ messages: [message(1, 'ana')], unsent: [write('m1'), write('m9')] }).join()).toBe('day,m1,m9');
    });

    test('puts a note after its message, and holds back those of messages not yet loaded', () => {
        const notes = [2, 7].map((afterSeq) => ({
            id: `n${afterSeq}`,
            afterSeq,
            text: '',
            authorName: '',
            createdAt: ''
        }));
        expect(outline({ side: 'team', messages: [message(7, 'ana'), message(8, 'ana')], notes }).join()).toBe(
            'm7,note,m8'
        );
    });
});

test('the stored transcript is the latest messages, within a count and a size', () => {
    const keep = (text: string) => {
        const messages = Array.from({ length: 500 }, (_, n) => message(n + 1, 'ana', 6, text));
        return transcriptToKeep({ messages, readSeq: { customer: 0, team: 0 } }).messages.map(({ seq }) => seq);
    };
    expect(keep('Short')).toHaveLength(MESSAGES_KEPT);
    expect(keep('x'.repeat(4_000))).toEqual(Array.from({ length: 25 }, (_, n) => 476 + n));
});

describe('links', () => {
    test.each([
        ['See https://example.com/cx?p=2.', ['https://example.com/cx?p=2']],
        ['(www.example.com/a_(b))', ['https://www.example.com/a_(b)']],
        ['Mail parts@example.com, or HTTP://example.com!', ['mailto:parts@example.com', 'http://example.com']],
        ['Part 40.00.091P at 2@5.50', []],
        ['javascript:alert(1) file:///manual.pdf', []]
    ])('%s', (text, hrefs) => {
        expect(splitLinks(text).flatMap(({ href }) => href ?? [])).toEqual(hrefs);
    });

    test('never change the text, and lead only to the web or to mail', () => {
        const pieces = fc.constantFrom('http://', 'www.', 'a', '@', '.', ')', '(', ' ', '\n', 'javascript:', '🧊');
        const property = fc.property(fc.string({ unit: pieces, size: 'medium' }), (text) => {
            const runs = splitLinks(text);
            expect(runs.map((run) => run.text).join('')).toBe(text);
            for (const { href } of runs) expect(href ?? 'mailto:').toMatch(/^(https?:\/\/|mailto:)/);
        });
        fc.assert(property, { seed: 5 });
    });
});

test('the next opening is named only while the team is away', () => {
    const openings = [6, 7, 11].map((day) => ({
        opensAt: at(day, 8).toISOString(),
        closesAt: at(day, 17, 30).toISOString()
    }));
    const times = [at(6, 7), at(6, 8), at(6, 17, 30), at(7, 18), at(12, 9)];
    expect(times.map((now) => describeNextOpening({ timeZone: '', openings }, now.getTime()))).toEqual([
        'today at 08:00',
        undefined,
        'tomorrow at 08:00',
        'on Monday at 08:00',
        undefined
    ]);
});

test('days are named by the calendar, not by hours passed', () => {
    const days = [at(6, 0), at(5, 23), at(4, 12)].map((time) => describeDay(time.toISOString(), at(6, 0, 5).getTime()));
    expect(days).toEqual(['Today', 'Yesterday', 'Monday']);
});
