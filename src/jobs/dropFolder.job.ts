import type { Job } from './job';

export const dropFolderJobs: Job[] = [];
