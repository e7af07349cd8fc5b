// Renders the app icon, the splash mark and every illustration that the theme requires.
import { mkdirSync, readFileSync, rmSync } from 'node:fs';

import { icons } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

import colors from '../src/theme/colors.json';

const OUTPUT_DIRECTORY = 'assets/illustrations';
const ILLUSTRATION_SIZE = 360;

async function renderIllustration(name: string): Promise<void> {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon named ${name}.`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${ILLUSTRATION_SIZE}">${icon.body}</svg>`;
  await sharp(Buffer.from(svg)).webp({ quality: 80 }).toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
}

async function renderAssets(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  const source = readFileSync('src/theme/illustrations.ts', 'utf8');
  await Promise.all((source.match(/[\w-]+(?=\.webp)/g) ?? []).map(renderIllustration));
  await sharp('assets/mark.svg').toFile('assets/mark.png');
  await sharp('assets/mark.svg')
    .extract({ left: 128, top: 132, width: 768, height: 768 })
    .resize(1024)
    .flatten({ background: colors.light.header })
    .toFile('assets/icon.png');
}

void renderAssets();
