import type { Job } from './job';

export const pushJobs: Job[] = [];
