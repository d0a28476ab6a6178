import { catalogueJobs } from './catalogue.job';
import { dropFolderJobs } from './dropFolder.job';
import { inboxJob } from './inbox.job';
import type { Job } from './job';
import { manualsJobs } from './manuals.job';
import { pruningJob } from './pruning.job';
import { pushJobs } from './push.job';
import { recognitionJob } from './recognition.job';
import { temporaryFilesJob } from './temporaryFiles.job';
import { uploadsJobs } from './uploads.job';

export const allJobs: Job[] = [
    ...catalogueJobs,
    ...dropFolderJobs,
    inboxJob,
    ...manualsJobs,
    recognitionJob,
    ...pushJobs,
    ...uploadsJobs,
    temporaryFilesJob,
    pruningJob
];
