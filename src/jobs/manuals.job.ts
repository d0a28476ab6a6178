import type { Job } from './job';

export const manualsJobs: Job[] = [];
