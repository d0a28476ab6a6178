import { z } from 'zod';

import { defineEndpoint } from './endpoint';

export const getSupplier = defineEndpoint({
    method: 'get',
    path: '/supplier',
    summary: "The supplier's name, logo and contact details",
    access: 'public',
    response: z.object({
        name: z.string().nullable(),
        logoUrl: z.string().optional(),
        phone: z.string().nullable(),
        email: z.string().nullable(),
        website: z.string().nullable()
    })
});
