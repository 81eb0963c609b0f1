import type { Rendering } from '@keto/renderer/render-picture';
import type { Quality } from '@keto/renderer/render/quality';
import sharp, { type Sharp } from 'sharp';

const MAX_BYTES = 90_000;

/** Tried in turn. Busy pictures need the lower ones, and also hide their faults best. */
const WEBP_QUALITIES = [76, 68, 60, 52, 44, 36, 28];

const shrunk = ({ bytes, width, height }: Rendering, quality: Quality): Sharp =>
  sharp(bytes, { raw: { width, height, channels: 3 } }).resize(quality.width, quality.height);

export const encodePng = (rendering: Rendering, quality: Quality): Promise<Buffer> =>
  shrunk(rendering, quality).png({ compressionLevel: 1 }).toBuffer();

export async function encodeWebp(
  rendering: Rendering,
  quality: Quality,
  stamp: string,
): Promise<Buffer> {
  const { data, info } = await shrunk(rendering, quality)
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (const webpQuality of WEBP_QUALITIES) {
    const file = await sharp(data, { raw: info })
      .withXmp(stamp)
      .webp({ quality: webpQuality })
      .toBuffer();
    if (file.length <= MAX_BYTES) return file;
  }
  throw new Error(`The picture is too busy to fit in ${MAX_BYTES} bytes`);
}
