// Writes the browser's catalogue worker to mobile/generated, as a text file that the web app ships as an asset.
import { writeFileSync } from 'node:fs';

import { bundle } from './bundle.mjs';

writeFileSync('mobile/generated/catalogueWorker.txt', await bundle('mobile/worker/catalogue.ts'));
