import type { Job } from './job';

export const uploadsJobs: Job[] = [];
