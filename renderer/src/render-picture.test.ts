import { describe, expect, it } from 'vitest';
import type { Plating } from './plating/description';
import { renderPicture } from './render-picture';
import { DRAFT } from './render/quality';

const TINY = { ...DRAFT, width: 64, height: 48, windowLights: 4, skyLights: 2 };
const DIP: Plating = {
  vessel: 'ramekin',
  layout: 'filled',
  sauce: 'ranch',
  topping: ['olive x2'],
  cloth: 'none',
};

const render = (plating: Plating, seed = 'r-0001') =>
  Buffer.from(renderPicture(plating, seed, TINY).bytes);

describe('renderPicture', { timeout: 60_000 }, () => {
  it('gives the same bytes whatever was rendered in between, and others for another seed or take', () => {
    const first = render(DIP);
    expect(render(DIP, 'r-0002').equals(first)).toBe(false);
    expect(render({ ...DIP, take: 2 }).equals(first)).toBe(false);
    expect(render(DIP).equals(first)).toBe(true);
  });

  it('reddens the picture when pale food is coated or drizzled with a red sauce', () => {
    const redness = (bytes: Buffer) =>
      bytes.reduce((sum, value, i) => sum + value * [1, -1, 0][i % 3], 0);
    const cheese: Plating = {
      vessel: 'side-plate',
      layout: 'batch',
      main: 'feta x12',
      cloth: 'none',
    };
    const bare = redness(render(cheese));
    expect(redness(render({ ...cheese, main: 'feta x12 in marinara' }))).toBeGreaterThan(
      bare * 1.1,
    );
    expect(redness(render({ ...cheese, drizzle: 'marinara' }))).toBeGreaterThan(bare * 1.1);
  });
});
