import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Plating } from '@keto/renderer/plating/description';
import { isStamped } from './stamp';

const PHOTOGRAPH_TYPES = ['jpg', 'jpeg', 'png', 'webp'];

export interface PictureStatus {
  state: 'missing' | 'stale' | 'current';
  /** The recipe's picture, or where it will be once it is rendered. */
  file: string;
  isPhotograph: boolean;
}

const renderingPath = (catalogDir: string, id: string): string =>
  join(catalogDir, 'photos', `${id}.webp`);

/** Finds a recipe's picture. A photograph wins over a rendering, and needs no description. */
export async function pictureStatus(
  catalogDir: string,
  id: string,
  plating: Plating | undefined,
): Promise<PictureStatus> {
  const photograph = PHOTOGRAPH_TYPES.map((type) =>
    join(catalogDir, 'photographs', `${id}.${type}`),
  ).find(existsSync);
  if (photograph) return { state: 'current', file: photograph, isPhotograph: true };

  const file = renderingPath(catalogDir, id);
  if (!plating || !existsSync(file)) return { state: 'missing', file, isPhotograph: false };
  const isCurrent = await isStamped(await readFile(file), id, plating);
  return { state: isCurrent ? 'current' : 'stale', file, isPhotograph: false };
}
