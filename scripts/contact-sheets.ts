// Joins screenshots into screenshots/sheets/<area>-<variant>-<page>.png. Arguments limit the areas.
import { mkdirSync, readdirSync } from 'node:fs';

import sharp from 'sharp';

const ROOT_DIRECTORY = 'screenshots';
const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

async function writeSheets(variant: string, area: string, fileNames: string[]): Promise<void> {
  for (let start = 0; start < fileNames.length; start += IMAGES_PER_SHEET) {
    const sheetFileNames = fileNames.slice(start, start + IMAGES_PER_SHEET);
    const paths = sheetFileNames.map((name) => `${ROOT_DIRECTORY}/${variant}/${name}`);
    const outputPath = `${ROOT_DIRECTORY}/sheets/${area}-${variant}-${start / IMAGES_PER_SHEET + 1}.png`;
    const join = { across: Math.min(COLUMN_COUNT, paths.length), shim: 12, background: 'gray' };
    await (paths.length > 1 ? sharp(paths, { join }) : sharp(paths[0])).png().toFile(outputPath);
    console.log(`${outputPath}: ${sheetFileNames.join(' ')}`);
  }
}

async function writeAllSheets(requestedAreas: string[]): Promise<void> {
  mkdirSync(`${ROOT_DIRECTORY}/sheets`, { recursive: true });
  for (const variant of readdirSync(ROOT_DIRECTORY).filter((name) => name !== 'sheets')) {
    const fileNames = readdirSync(`${ROOT_DIRECTORY}/${variant}`);
    const allAreas = new Set(fileNames.map((name) => name.replace(/-.*/, '')));
    for (const area of requestedAreas.length > 0 ? requestedAreas : allAreas) {
      await writeSheets(
        variant,
        area,
        fileNames.filter((name) => name.startsWith(`${area}-`)),
      );
    }
  }
}

void writeAllSheets(process.argv.slice(2));
