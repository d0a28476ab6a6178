import { connectChat } from './chatSockets';
import { uploadPhoto } from './photos';
import { registerPhone } from './pushServices';
import { listOf, submitPartId, submitQuote } from './requests';
import type { TestAccount } from './testServer';

/** One of everything that a customer can make. All that they type holds `marker`. */
export async function makeCustomerRecords(url: string, customer: TestAccount, partId: string, marker: string) {
    const list = await listOf(customer, [partId], `${marker} van`);
    await customer.api
        .patch(`/lists/${list.id}/items/${list.items[0].id}`)
        .set('Idempotency-Key', marker)
        .send({ note: marker })
        .expect(200);
    const quote = await submitQuote(customer, list.id);

    const [requestPhoto, chatPhoto, unusedPhoto] = [
        await uploadPhoto(customer),
        await uploadPhoto(customer),
        await uploadPhoto(customer)
    ];
    const typed = { manufacturer: marker, model: marker, serial: marker, description: `${marker} is broken` };
    const partIdRequest = await submitPartId(customer, {
        ...typed,
        contactPref: 'phone',
        phone: customer.user.phone ?? '020 7946 0018',
        photoUrls: [requestPhoto]
    });

    const { body: machine } = await customer.api
        .post('/machines')
        .send({ ...typed, name: marker, note: marker })
        .expect(201);

    await registerPhone(customer, 'android', `${marker}-0123456789abcdef`);
    const chat = await connectChat(url, customer.token);
    const { message } = await chat.send({ text: marker, imageUrl: chatPhoto });
    expect(message.seq).toBe(1);
    return { list, machine, quote, partIdRequest, photos: [requestPhoto, chatPhoto, unusedPhoto], chat };
}
