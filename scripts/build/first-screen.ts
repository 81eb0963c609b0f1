import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Failure } from '../run';

const SCRIPTS = '_expo/static/js/web';
/** Metro names a chunk after its route's file. */
const FIRST_SCREEN_CHUNK = /^(_layout|index)-\w+\.js$/;
const ENTRY_TAG = `<script src="/${SCRIPTS}/entry-`;

/**
 * Names the layouts and the first screen in index.html. Left alone, the router would discover
 * each only after drawing the one around it, at the price of a round trip for each.
 */
export async function loadFirstScreenAtOnce(site: string): Promise<void> {
  const page = join(site, 'index.html');
  const html = await readFile(page, 'utf8');
  if (!html.includes(ENTRY_TAG)) throw new Failure('index.html does not load the entry script.');

  const tags = (await readdir(join(site, SCRIPTS)))
    .filter((name) => FIRST_SCREEN_CHUNK.test(name))
    .map((name) => `<script src="/${SCRIPTS}/${name}" defer></script>`);
  await writeFile(page, html.replace(ENTRY_TAG, tags.join('') + ENTRY_TAG));
}
