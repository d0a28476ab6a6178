import { sql } from 'kysely';

import { inboxJob } from '../../src/jobs/inbox.job';
import { DESK } from '../support/browserApp';
import { ENGINEER, writeAs } from '../support/chatJourney';
import { expect } from '../support/journey';
import { test } from '../support/pushJourney';
import { registerPhone } from '../support/pushServices';

const LONG_AGO = sql<string>`now() - interval '1 day'`;

test('a conversation comes back when its snooze ends, and goes to the team when its holder is absent', async ({
    server,
    app,
    launchApp,
    pushServices: { fcm }
}) => {
    const holder = await server.account('agent', { displayName: 'Parts desk' });
    const colleague = await server.account('agent', { displayName: 'Technical desk' });
    const [holdersPhone, colleaguesPhone] = [await registerPhone(holder), await registerPhone(colleague)];
    const lastPushTo = (phone: string) => fcm.sentTo(phone).at(-1)?.data.message;
    const runJob = () => inboxJob.start(server.runtime)?.run(new AbortController().signal);
    await writeAs(server, await server.account('customer', ENGINEER), [{ text: 'The walk-in is warm' }]);
    const desk = await launchApp(DESK);
    await desk.openAs(holder, 'chat');
    await app.openAs(colleague, 'chat');
    await desk.button(/Night engineer/).click();
    await desk.button('Claim').click();
    await expect(app.button(/Night engineer.*With Parts desk/)).toBeVisible();
    await desk.button('Snooze').click();
    await desk.button(/^In three hours/).click();
    for (const each of [desk, app]) await expect(each.text('All answered')).toBeVisible();

    await server.db.updateTable('chatChannels').set({ snoozedUntil: LONG_AGO }).execute();
    await runJob();
    await expect(desk.text('1 customer is waiting')).toBeVisible();
    await expect(app.button(/Night engineer.*With Parts desk/)).toBeVisible();
    await expect.poll(() => lastPushTo(holdersPhone)).toBe('The snooze has ended.');

    await server.db.updateTable('chatChannels').set({ waitingSince: LONG_AGO, assignedAt: LONG_AGO }).execute();
    await runJob();
    for (const each of [desk, app]) await expect(each.button(/Night engineer.*Unclaimed/)).toBeVisible();
    await expect.poll(() => lastPushTo(colleaguesPhone)).toMatch(/back with the team/);
});
