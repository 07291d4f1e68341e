/** `npm run artwork`: renders the covers and the app icons from their SVG sources. */

import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Command } from 'commander';
import sharp, { type Sharp } from 'sharp';

const ASSETS = join(__dirname, '../../assets');
const COVER_SOURCES = join(ASSETS, 'source/covers');
const ICON_SOURCE = join(ASSETS, 'source/icon.svg');

const COVER = { width: 1200, height: 600 };
const THUMBNAIL = { width: 600, height: 300 };
const ICON_SIZE = 1024;
/** A launcher shows the middle 72 of an adaptive icon's 108 units, so 18 a side are margin. */
const MARK_MARGIN = Math.round((ICON_SIZE * 18) / 108);

const options = new Command('npm run artwork --')
  .option('--sheet <file>', 'also write a contact sheet of the covers')
  .parse()
  .opts<{ sheet?: string }>();

function cover(source: string): Sharp {
  return sharp(source)
    .resize(COVER)
    .removeAlpha()
    .webp({ quality: 89, effort: 6, smartSubsample: true });
}

function icon(): Sharp {
  return sharp(ICON_SOURCE).resize(ICON_SIZE).removeAlpha();
}

function mark(): Sharp {
  return sharp(ICON_SOURCE, { svg: { stylesheet: '#ground { display: none }' } })
    .resize(ICON_SIZE - 2 * MARK_MARGIN)
    .extend({
      top: MARK_MARGIN,
      right: MARK_MARGIN,
      bottom: MARK_MARGIN,
      left: MARK_MARGIN,
      background: 'transparent',
    });
}

async function contactSheet(sources: string[]): Promise<Sharp> {
  const thumbnails = await Promise.all(
    sources.map((source) => sharp(source).resize(THUMBNAIL).toBuffer())
  );
  return sharp(thumbnails, { join: { across: 3, shim: 16, background: 'white' } });
}

async function write(image: Sharp, file: string): Promise<void> {
  const { size } = await image.toFile(file);
  console.log(`${String(Math.round(size / 1000)).padStart(5)} KB  ${basename(file)}`);
}

async function render(): Promise<void> {
  const names = (await readdir(COVER_SOURCES)).filter((name) => name.endsWith('.svg')).sort();
  const sources = names.map((name) => join(COVER_SOURCES, name));

  for (const source of sources) {
    await write(cover(source), join(ASSETS, 'covers', `${basename(source, '.svg')}.webp`));
  }
  await write(icon(), join(ASSETS, 'icon.png'));
  await write(mark(), join(ASSETS, 'mark.png'));
  if (options.sheet) await write(await contactSheet(sources), options.sheet);
}

void render();
