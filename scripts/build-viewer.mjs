// Writes the pdf.js page to mobile/generated.
import { mkdirSync } from 'node:fs';

mkdirSync('mobile/generated', { recursive: true });
