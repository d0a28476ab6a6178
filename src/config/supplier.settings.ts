import { z } from 'zod';

import { emailField, phoneField } from '../../contract/accounts.contract';

export const supplierSettings = {
    SUPPLIER_NAME: z.string().optional(),
    SUPPLIER_PHONE: phoneField.optional(),
    SUPPLIER_EMAIL: emailField.optional(),
    SUPPLIER_WEBSITE: z.httpUrl().optional()
};
