import { createHash } from 'node:crypto';
import type { Plating } from '@keto/renderer/plating/description';
import sharp from 'sharp';

/** Identifies what a picture was rendered from. The order of the description's fields is ignored. */
export function fingerprint(id: string, plating: Plating): string {
  const description = JSON.stringify(plating, Object.keys(plating).sort());
  return createHash('sha256').update(`${id}\n${description}`).digest('hex').slice(0, 16);
}

/** XMP for a picture to carry, so that no list of hashes has to be kept beside the files. */
export const stampFor = (id: string, plating: Plating): string =>
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
  `<rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:identifier="${fingerprint(id, plating)}"/>` +
  '</rdf:RDF></x:xmpmeta>';

/** A file that cannot be read as an image counts as not stamped, so that it is rendered again. */
export async function isStamped(image: Buffer, id: string, plating: Plating): Promise<boolean> {
  try {
    const { xmp } = await sharp(image).metadata();
    return xmp?.includes(fingerprint(id, plating)) ?? false;
  } catch {
    return false;
  }
}
