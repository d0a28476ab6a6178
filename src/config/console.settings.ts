import { z } from 'zod';

export const consoleSettings = {
    CONSOLE_PORT: z.coerce.number().int().min(0).max(65535).default(0),
    CONSOLE_DATABASE_URL: z.string().optional()
};
