import path from 'node:path';

import { REPOSITORY_ROOT } from '../../../dev/backend/paths';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

/** Every state is captured in each variant. The `extreme` dataset has long names and large amounts. */
export const variants = [
  { language: 'en', viewport: { width: 390, height: 844 }, fontScale: 1, dataset: 'typical' },
  { language: 'mr', viewport: { width: 320, height: 640 }, fontScale: 1, dataset: 'extreme' },
  { language: 'hi', viewport: { width: 360, height: 740 }, fontScale: 1.3, dataset: 'typical' },
];
