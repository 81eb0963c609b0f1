import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

const PER_SHEET = 12;
const COLUMNS = 4;
const TILE = { width: 400, height: 300 };
const CAPTION_HEIGHT = 26;
const GAP = 4;

export interface Tile {
  caption: string;
  file: string;
}

function captionImage(text: string): Buffer {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(
    `<svg width="${TILE.width}" height="${CAPTION_HEIGHT}"><text x="4" y="18" font-family="sans-serif" font-size="14">${escaped}</text></svg>`,
  );
}

async function writeSheet(tiles: Tile[], file: string): Promise<void> {
  const columns = Math.min(tiles.length, tiles.length > 4 ? COLUMNS : 2);
  const [across, down] = [TILE.width + GAP, TILE.height + CAPTION_HEIGHT];
  const layers: OverlayOptions[] = [];
  for (const [i, tile] of tiles.entries()) {
    const [left, top] = [(i % columns) * across, Math.floor(i / columns) * down];
    const picture = await sharp(tile.file)
      .autoOrient()
      .resize(TILE)
      .png({ compressionLevel: 0 })
      .toBuffer();
    layers.push(
      { input: picture, left, top },
      { input: captionImage(tile.caption), left, top: top + TILE.height },
    );
  }
  const size = { width: columns * across - GAP, height: Math.ceil(tiles.length / columns) * down };
  await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(layers)
    .removeAlpha()
    .png({ compressionLevel: 2 })
    .toFile(file);
}

/** Writes out.png, then out-2.png and so on, and returns their names. */
export async function writeSheets(tiles: Tile[], firstFile: string): Promise<string[]> {
  await mkdir(dirname(firstFile), { recursive: true });
  const files: string[] = [];
  for (let start = 0; start < tiles.length; start += PER_SHEET) {
    const file = start ? firstFile.replace(/(\.png)?$/, `-${files.length + 1}.png`) : firstFile;
    await writeSheet(tiles.slice(start, start + PER_SHEET), file);
    files.push(file);
  }
  return files;
}
