import { existsSync } from 'node:fs';

import { z } from 'zod';

import { emailField, phoneField } from '../../contract/accounts.contract';

export const supplierSettings = {
    SUPPLIER_NAME: z.string().optional(),
    SUPPLIER_LOGO: z.string().refine(existsSync, 'Give the path of a picture file').optional(),
    SUPPLIER_PHONE: phoneField.optional(),
    SUPPLIER_EMAIL: emailField.optional(),
    SUPPLIER_WEBSITE: z.httpUrl().optional()
};
