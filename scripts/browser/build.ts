/** `npm run build:web`: exports the production entry to `dist/web`. */

import { resolve } from 'node:path';

import { exportWeb } from './Export';

const ROOT = resolve(__dirname, '../..');

exportWeb(ROOT, resolve(ROOT, 'dist/web'));
console.log('Exported dist/web');
