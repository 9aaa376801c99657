import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { OUTPUT_DIRECTORY, variants } from './variants';

const GAP = 16;

/** Writes `imagePaths` side by side to `outputPath`. */
async function composeSheet(imagePaths, outputPath) {
  const layers = [];
  let [width, height] = [GAP, 0];
  for (const input of imagePaths) {
    const size = await sharp(input).metadata();
    layers.push({ input, left: width, top: GAP });
    width += size.width + GAP;
    height = Math.max(height, size.height + 2 * GAP);
  }
  await sharp({ create: { width, height, channels: 3, background: '#8A8F98' } })
    .composite(layers)
    .toFile(outputPath);
}

/** Puts the variants of each state into one image. */
export default async function composeSheets() {
  const sheetDirectory = path.join(OUTPUT_DIRECTORY, 'sheets');
  mkdirSync(sheetDirectory, { recursive: true });
  const directories = variants
    .map(({ language }) => path.join(OUTPUT_DIRECTORY, language))
    .filter(existsSync);
  for (const fileName of new Set(directories.flatMap((directory) => readdirSync(directory)))) {
    const imagePaths = directories.map((directory) => path.join(directory, fileName)).filter(existsSync);
    await composeSheet(imagePaths, path.join(sheetDirectory, fileName));
  }
}
