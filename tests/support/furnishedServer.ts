// A server with one of every record, for a parent process whose tests cannot load the server themselves.
import { storeSpinSet } from '../../src/services/spins/spins.service';
import { seedModel, seedPart } from './catalogue';
import { connectChat } from './chatSockets';
import { seedManual } from './manuals';
import { listOf, submitPartId } from './requests';
import { writeSpinFrames } from './spinFrames';
import { startTestServer } from './testServer';

async function main() {
    const server = await startTestServer();
    process.once('disconnect', () => void server.close().then(() => process.exit()));
    const { db, runtime, url } = server;

    const model = await seedModel(db, 'Norvale', 'Combi 61');
    const part = await seedPart(db, { partNumber: 'AB-1234', fits: [model.name], imageUrls: [`${url}/gasket.jpg`] });
    await storeSpinSet(runtime, part.id, await writeSpinFrames(runtime.settings.DATA_DIR, 24));
    const manual = await seedManual(runtime, { title: 'Combi service manual', models: [model.name] });

    const [customer, agent] = [await server.account(), await server.account('agent')];
    const oven = { name: 'Kitchen oven', manufacturer: 'Norvale', model: model.name, serial: 'E61-0042' };
    const chat = await connectChat(url, customer.token);
    const ids = {
        maker: model.manufacturerId,
        model: model.id,
        part: part.id,
        manual: manual.id,
        spin: (await db.selectFrom('spinSets').select('id').executeTakeFirstOrThrow()).id,
        list: (await listOf(customer, [part.id])).id,
        request: (await submitPartId(customer)).id,
        machine: (await customer.api.post('/machines').send(oven).expect(201)).body.id,
        channel: (await chat.send({ text: 'The door leaks' })).message.channelId
    };
    const sessionOf = ({ token, user }: typeof customer) => ({ token, user });
    process.send!({ url, ids, sessions: { customer: sessionOf(customer), agent: sessionOf(agent) } });
}

void main();
