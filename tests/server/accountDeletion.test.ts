import { once } from 'node:events';

import { sql } from 'kysely';

import { issueResetCode } from '../../src/services/accounts/passwords.service';
import { seedPart } from '../support/catalogue';
import { connectChat } from '../support/chatSockets';
import { makeCustomerRecords } from '../support/customerRecords';
import { eventually } from '../support/eventually';
import { uploadPhoto, uploadsOnDisk } from '../support/photos';
import { registerPhone } from '../support/pushServices';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

async function tablesHolding(pattern: string) {
    const { rows } = await sql<{
        tablename: string;
    }>`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);
    const holding = [];
    for (const { tablename } of rows) {
        const found = await sql`select from ${sql.id(tablename)} t where t::text ~* ${pattern}`.execute(server.db);
        if (found.rows.length > 0) holding.push(tablename);
    }
    return holding;
}

test("after deletion no table or file holds the customer's text, contact details or photos", async () => {
    const part = await seedPart(server.db, { partNumber: 'AB-1234' });
    const email = 'leaver@example.com';
    const details = {
        email,
        contactEmail: email,
        displayName: 'Leaver',
        companyName: 'Leaver Ltd',
        phone: '020 7946 0999'
    };
    const [leaver, stayer, agent] = [
        await server.account('customer', details),
        await server.account(),
        await server.account('agent')
    ];
    await registerPhone(agent);
    const records = await makeCustomerRecords(server.url, leaver, part.id, 'leaver');
    const kept = await makeCustomerRecords(server.url, stayer, part.id, 'stayer');
    await issueResetCode(server.db, email);

    // What the team wrote to and about them goes too.
    const desk = await connectChat(server.url, agent.token);
    await desk.send({ channelId: leaver.user.id, text: 'Hello Leaver', imageUrl: await uploadPhoto(agent) });
    await agent.api.post(`/chat/channels/${leaver.user.id}/notes`).send({ text: 'Ring Leaver' }).expect(201);
    await agent.api
        .patch(`/part-id-requests/${records.partIdRequest.id}`)
        .send({ status: 'in_progress', agentNote: 'Rang Leaver' })
        .expect(200);
    const traces = `leaver|7946 0999|${leaver.user.id}`;
    expect((await tablesHolding(traces)).length).toBeGreaterThan(8);

    const disconnected = once(records.chat.socket as any, 'disconnect');
    await leaver.api.delete('/account').expect(204);
    await disconnected;

    expect(await tablesHolding(traces)).toEqual([]);
    await eventually(() => expect(uploadsOnDisk(server).sort()).toEqual([...kept.photos].sort()));
    for (const { id, ref } of [records.partIdRequest, records.quote]) {
        expect((await agent.api.get(`/requests/${id}`)).body).toMatchObject({ ref, status: 'closed', customer: null });
    }
    await leaver.api.get('/account').expect(401);
    expect((await stayer.api.get(`/lists/${kept.list.id}`)).body.items).toHaveLength(1);
    [desk, kept.chat].forEach((connection) => connection.close());
});
