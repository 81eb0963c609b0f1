import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { selectDishes, type Source } from './dishes';
import { renderDishes } from './render-dishes';
import { writeSheets } from './sheet';
import { pictureStatus } from './status';

const DIP = { vessel: 'ramekin', layout: 'filled', sauce: 'ranch' };
let catalogDir: string;

beforeEach(() => {
  catalogDir = mkdtempSync(join(tmpdir(), 'photos-'));
});
afterEach(() => rmSync(catalogDir, { recursive: true }));

const run = () =>
  renderDishes([{ id: 'r-0001', title: 'Ranch & <Dill>', plating: DIP }], {
    catalogDir,
    draft: false,
    force: false,
    jobs: 1,
    report: () => {},
  });
const stateOf = async (plating = DIP, id = 'r-0001') =>
  (await pictureStatus(catalogDir, id, plating)).state;

describe('pictures', { timeout: 120_000 }, () => {
  it('renders a missing picture once, and knows when it has gone stale', async () => {
    expect(await stateOf()).toBe('missing');
    const { tiles, rendered } = await run();
    expect(rendered).toBe(1);
    const file = join(catalogDir, 'photos', 'r-0001.webp');
    expect(await sharp(file).metadata()).toMatchObject({
      format: 'webp',
      width: 1024,
      height: 768,
    });
    expect((await run()).rendered).toBe(0);

    expect(await stateOf({ sauce: 'ranch', layout: 'filled', vessel: 'ramekin' })).toBe('current');
    expect(await stateOf({ ...DIP, sauce: 'pesto' })).toBe('stale');
    writeFileSync(join(catalogDir, 'photos', 'r-0002.webp'), readFileSync(file));
    expect(await stateOf(DIP, 'r-0002')).toBe('stale');

    const sheets = await writeSheets(
      Array.from({ length: 13 }, () => tiles).flat(),
      join(catalogDir, 'sheet.png'),
    );
    expect(sheets).toEqual([join(catalogDir, 'sheet.png'), join(catalogDir, 'sheet-2.png')]);

    writeFileSync(file, 'not an image');
    expect(await stateOf()).toBe('stale');
  });

  it('prefers a photograph, and renders nothing for it', async () => {
    const file = join(catalogDir, 'photographs', 'r-0001.jpg');
    mkdirSync(join(catalogDir, 'photographs'));
    await sharp({ create: { width: 8, height: 6, channels: 3, background: 'red' } }).toFile(file);
    expect(await pictureStatus(catalogDir, 'r-0001', undefined)).toEqual({
      state: 'current',
      file,
      isPhotograph: true,
    });
    expect((await run()).rendered).toBe(0);
  });

  it('reports a picture that fails, and goes on to the next', async () => {
    const dishes = [
      {
        id: 'r-0001',
        title: 'Steak',
        plating: { vessel: 'plate', layout: 'fanned', main: 'steak x99' },
      },
      { id: 'r-0002', title: 'Dip', plating: DIP },
    ];
    const outcome = await renderDishes(dishes, {
      catalogDir,
      draft: true,
      force: false,
      jobs: 1,
      report: () => {},
    });
    expect(outcome.problems).toEqual([expect.stringMatching(/^r-0001: .*too short for 99 slices/)]);
    expect(outcome.tiles.map(({ caption }) => caption)).toEqual(['r-0002: Dip']);
    expect(await stateOf(DIP, 'r-0002')).toBe('missing');
  });
});

it('selects ids and ranges, and names what it cannot use', () => {
  const sources = ['r-0001', 'r-0002', 'r-0003', 'r-0004', 'r-0005'].map((id): Source => [
    id,
    () => ({ id, picture: id === 'r-0003' ? { ...DIP, sauce: 'glue' } : DIP }),
  ]);
  const { dishes, problems } = selectDishes(sources, ['r-0002..r-0003', 'r-0005', 'r-0009']);
  expect(dishes.map(({ id }) => id)).toEqual(['r-0002', 'r-0005']);
  expect(problems).toEqual([
    'r-0009: no such recipe',
    expect.stringMatching(/^r-0003: picture\.sauce: Unknown sauce "glue"/),
  ]);
});
