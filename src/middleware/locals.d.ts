import type { Caller } from '../services/accounts/sessions.service';

declare global {
    namespace Express {
        interface Locals {
            traceId: string;
            caller?: Caller;
            /** For counting only. Set by `noteAccount`. */
            accountId?: string;
        }
    }
}
