import type { PartsList } from '../../contract/lists.contract';
import type { PartIdRequest, QuoteRequest } from '../../contract/requests.contract';
import type { TestAccount } from './testServer';

type Customer = Pick<TestAccount, 'api'>;

export const PART_ID_DETAILS = {
    manufacturer: 'Norvale',
    model: 'Combi 61',
    serial: 'E61-0042',
    description: 'Black door latch with a spring',
    quantity: 2,
    contactPref: 'email'
};

export async function submitPartId({ api }: Customer, details = {}): Promise<PartIdRequest> {
    return (
        await api
            .post('/part-id-requests')
            .send({ ...PART_ID_DETAILS, ...details })
            .expect(201)
    ).body;
}

export async function listOf({ api }: Customer, partIds: string[], name = 'Van 1'): Promise<PartsList> {
    const { id } = (await api.post('/lists').send({ name }).expect(201)).body;
    for (const partId of partIds) await api.post(`/lists/${id}/items`).send({ partId }).expect(201);
    return (await api.get(`/lists/${id}`).expect(200)).body;
}

export async function submitQuote({ api }: Customer, listId: string): Promise<QuoteRequest> {
    return (await api.post('/quote-requests').send({ listId }).expect(201)).body;
}
