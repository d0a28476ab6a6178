import { z } from 'zod';

import { phoneField } from './accounts.contract';
import { catalogueId, collectionOf, recordId, recordIdParams, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';
import { agentSchema } from './inbox.contract';
import { itemNoteField, itemQuantityField, MAX_LIST_ITEMS } from './lists.contract';
import { partSummarySchema } from './parts.contract';
import { OUTCOMES, REQUEST_KINDS, REQUEST_STATUSES } from './requestStatus';
import { uploadUrl } from './uploads.contract';

export const MAX_REQUEST_PHOTOS = 3;
export const MAX_REQUEST_QUANTITY = 99;
export const MAX_AGENT_NOTE_LENGTH = 2000;
export const MAX_QUOTE_NAME_LENGTH = 200;
export const QUOTE_INTERVAL_SECONDS = 60;

export const CONTACT_PREFS = ['phone', 'email'] as const;
export type ContactPref = (typeof CONTACT_PREFS)[number];

const status = z.enum(REQUEST_STATUSES);
const outcome = z.enum(OUTCOMES).nullable().describe('The answer, which stays when the request is closed');
const assignee = agentSchema.nullable().describe('Who holds it. Shown only to agents');

// Deleting an account empties every field here but the id, kind, reference, status and dates.
const everyRequest = {
    id: recordId,
    ref: z.string(),
    status,
    outcome,
    assignee,
    revision: z.int().describe('Rises whenever an agent changes the request'),
    ownerId: recordId.nullable().describe('Null once the account is deleted'),
    customer: z
        .object({
            displayName: z.string(),
            companyName: z.string(),
            phone: z.string().nullable(),
            contactEmail: z.string()
        })
        .nullable(),
    agentNote: z.string().nullable(),
    createdAt: timestamp,
    updatedAt: timestamp
};

export const partIdRequestSchema = z
    .object({
        ...everyRequest,
        kind: z.literal('part_id'),
        manufacturer: z.string(),
        model: z.string(),
        serial: z.string().nullable(),
        description: z.string(),
        quantity: z.int().nullable(),
        contactPref: z.enum(CONTACT_PREFS).nullable(),
        phone: z.string().nullable(),
        photoUrls: z.array(z.string()),
        identifiedPartId: catalogueId.nullable().describe('A customer sees it only once the request is identified'),
        identifiedPart: partSummarySchema.nullable()
    })
    .meta({ id: 'PartIdRequest' });
export type PartIdRequest = z.infer<typeof partIdRequestSchema>;

const quoteLineSchema = z.object({
    partId: catalogueId,
    partNumber: z.string(),
    name: z.string(),
    manufacturer: z.string(),
    quantity: z.int(),
    note: z.string()
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export const quoteRequestSchema = z
    .object({
        ...everyRequest,
        kind: z.literal('quote'),
        listId: recordId.nullable().describe('The list may since have been deleted'),
        listName: z.string(),
        manufacturer: z.string(),
        model: z.string(),
        serial: z.string().nullable(),
        snapshot: z.array(quoteLineSchema),
        withdrawnPartIds: z
            .array(catalogueId)
            .optional()
            .describe("Those of the snapshot's parts that are no longer supplied")
    })
    .meta({ id: 'QuoteRequest' });
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

const supplierRequestSchema = z.discriminatedUnion('kind', [partIdRequestSchema, quoteRequestSchema]);
export type SupplierRequest = z.infer<typeof supplierRequestSchema>;

export const requestSummarySchema = z
    .object({
        id: recordId,
        kind: z.enum(REQUEST_KINDS),
        ref: z.string(),
        status,
        outcome,
        assignee,
        ownerId: recordId.nullable(),
        subject: z.string().describe("The list's name, or the start of the part's description"),
        equipment: z.string().describe('Manufacturer and model; empty for a quote that names no machine'),
        itemCount: z.int(),
        companyName: z.string().nullable().describe('Null once the account is deleted'),
        createdAt: timestamp
    })
    .meta({ id: 'RequestSummary' });
export type RequestSummary = z.infer<typeof requestSummarySchema>;

const QUANTITY_RULE = `Enter a quantity from 1 to ${MAX_REQUEST_QUANTITY}`;

/** The Parts ID form, less its photos. */
export const partIdDetailsSchema = z
    .object({
        manufacturer: text(120).min(1, 'Enter the manufacturer'),
        model: text(200).default(''),
        serial: text(100).nullish(),
        description: text(2000).min(10, 'Describe the part in at least 10 characters'),
        quantity: z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_REQUEST_QUANTITY, QUANTITY_RULE),
        contactPref: z.enum(CONTACT_PREFS, 'Choose phone or e-mail'),
        phone: phoneField.nullish()
    })
    .refine(({ contactPref, phone }) => contactPref !== 'phone' || Boolean(phone), {
        path: ['phone'],
        message: 'Enter a phone number, so that we can ring you',
        // Said together with the other fields' errors, not after them.
        when: ({ value }) => typeof value === 'object' && value !== null
    });
export type PartIdDetails = z.input<typeof partIdDetailsSchema>;

const page = z
    .string()
    .regex(/^\d{1,18}$/, 'Give the nextPage of an earlier answer')
    .optional();
const filters = {
    q: text(100).optional().describe("Words, in any order, from the reference, the customer's details or the parts"),
    status: z
        .enum([...REQUEST_STATUSES, 'open'])
        .optional()
        .describe('`open` is submitted or in progress'),
    order: z.enum(['newest', 'oldest']).default('newest'),
    page
};
const everyChange = {
    status: status.optional(),
    agentNote: text(MAX_AGENT_NOTE_LENGTH).nullish(),
    isHeld: z
        .boolean()
        .optional()
        .describe('Takes the request, or gives it up. Any other change takes one that nobody holds'),
    ifRevision: z.int32().optional().describe('409 if a colleague has changed the request since this revision')
};

export const listMyRequests = defineEndpoint({
    method: 'get',
    path: '/requests',
    summary: "The caller's own Parts ID and quote requests, newest first",
    access: 'account',
    query: z.object({ page }),
    response: collectionOf(requestSummarySchema)
});

export const getRequest = defineEndpoint({
    method: 'get',
    path: '/requests/:id',
    summary: 'A request of either kind',
    access: 'account',
    params: recordIdParams,
    response: supplierRequestSchema
});

export const listRequestQueue = defineEndpoint({
    method: 'get',
    path: '/request-queue',
    summary: "Every customer's requests",
    access: 'agent',
    query: z.object({ kind: z.enum(REQUEST_KINDS).optional(), ownerId: recordId.optional(), ...filters }),
    response: collectionOf(requestSummarySchema)
});
export type QueueFilter = z.infer<typeof listRequestQueue.query>;

export const listPartIdRequests = defineEndpoint({
    method: 'get',
    path: '/part-id-requests',
    summary: "A customer's own Parts ID requests, or everyone's for an agent",
    access: 'account',
    query: z.object(filters),
    response: collectionOf(partIdRequestSchema)
});

export const createPartIdRequest = defineEndpoint({
    method: 'post',
    path: '/part-id-requests',
    summary: 'Ask the team to identify a part',
    access: 'account',
    body: partIdDetailsSchema.safeExtend({
        id: recordId.optional(),
        photoUrls: z.array(uploadUrl).max(MAX_REQUEST_PHOTOS, `Add ${MAX_REQUEST_PHOTOS} photos at most`).default([])
    }),
    response: partIdRequestSchema,
    status: 201
});
export type NewPartIdRequest = z.infer<typeof createPartIdRequest.body>;

export const getPartIdRequest = defineEndpoint({
    method: 'get',
    path: '/part-id-requests/:id',
    summary: 'A Parts ID request',
    access: 'account',
    params: recordIdParams,
    response: partIdRequestSchema
});

export const updatePartIdRequest = defineEndpoint({
    method: 'patch',
    path: '/part-id-requests/:id',
    summary: 'Move its status one step, link a part, or write the note',
    access: 'agent',
    params: recordIdParams,
    body: z.object({ ...everyChange, identifiedPartId: catalogueId.nullish() }),
    response: partIdRequestSchema
});
export type RequestChange = z.infer<typeof updatePartIdRequest.body>;

export const listQuoteRequests = defineEndpoint({
    method: 'get',
    path: '/quote-requests',
    summary: "A customer's own quote requests, or everyone's for an agent",
    access: 'account',
    query: z.object(filters),
    response: collectionOf(quoteRequestSchema)
});

const requestedLineSchema = z.object({
    partId: catalogueId,
    quantity: itemQuantityField,
    note: itemNoteField.default('')
});
export type RequestedLine = z.infer<typeof requestedLineSchema>;

export const createQuoteRequest = defineEndpoint({
    method: 'post',
    path: '/quote-requests',
    summary: `Ask for a quote of the given lines, or else of a list as it stands. The same list again within ${QUOTE_INTERVAL_SECONDS} seconds is a 409`,
    access: 'account',
    body: z
        .object({
            id: recordId,
            listId: recordId.describe('With `lines`, the list need not exist any more'),
            listName: text(MAX_QUOTE_NAME_LENGTH).describe("What to call the quote, in place of the list's own name"),
            lines: z
                .array(requestedLineSchema)
                .max(MAX_LIST_ITEMS, `A quote holds at most ${MAX_LIST_ITEMS} parts`)
                .refine(
                    (lines) => new Set(lines.map(({ partId }) => partId)).size === lines.length,
                    'Give each part once'
                ),
            manufacturer: text(120).describe('With `model` and `serial`, the machine that the parts are for'),
            model: text(200),
            serial: text(100).nullable()
        })
        .partial()
        .refine(({ listId, lines }) => listId ?? lines, { path: ['listId'], message: 'Give a listId or lines' }),
    response: quoteRequestSchema,
    status: 201
});
export type NewQuoteRequest = z.infer<typeof createQuoteRequest.body>;

export const getQuoteRequest = defineEndpoint({
    method: 'get',
    path: '/quote-requests/:id',
    summary: 'A quote request',
    access: 'account',
    params: recordIdParams,
    response: quoteRequestSchema
});

export const updateQuoteRequest = defineEndpoint({
    method: 'patch',
    path: '/quote-requests/:id',
    summary: 'Move its status one step, or write the note',
    access: 'agent',
    params: recordIdParams,
    body: z.object(everyChange),
    response: quoteRequestSchema
});
