import { cooked, type Cooking, fibrous, HERB_RUB } from '../../materials/cooked';
import { BEEF, PORK } from '../../materials/families';
import { brighten, finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import { smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Specks } from '../../sauces/stews';

export const CUMIN_RUB: Specks = [0xa88444, 3, 0.9, 0.45];

export const panSeared = cooked({
  colours: BEEF,
  level: 0.56,
  char: 0.22,
  rub: [[0x24150c, 3, 0.7, 0.3]],
});
export const grilled = cooked({ colours: BEEF, level: 0.48, char: 0.4, bars: 0.7 });
export const roastLamb = cooked({ colours: PORK, level: 0.68, char: 0.25, rub: [HERB_RUB] });

/** Meat that has come apart along its grain, which runs along x. */
export const braised =
  (colours: number[], level: number): Material =>
  (surface) => {
    const bundle = noise(surface.x / 26 + surface.seed, surface.y / 2.6, surface.z / 2.6);
    fibrous(colours, level + 0.12 * surface.u - 0.16 * bundle)(surface);
    surface.bump = 0.5 * surface.bump + 0.9 * bundle;
    finish(surface, 0.38, 0.9, 0.2);
  };

/** Slices cooked fast in a heap: brown where they touched the pan, and paler where they did not. */
export const flashFried = (level: number, rub: Cooking['rub'] = []): Material =>
  cooked({ colours: BEEF, level, char: level * 0.5, wet: 1.1, rub });

/** The cut face of slow-cooked meat. `colours` run inwards over 8 mm, and `fatCap` mm of fat lie under `top`. */
export const slowCookedFace =
  (colours: number[], top: number, fatCap: number): Material =>
  (surface) => {
    const bundle = findCell(
      (surface.y + surface.z * 0.4 + grain(surface, 4)) / 3 + surface.seed,
      surface.z / 6,
    );
    const seam = smoothstep(0.18, 0, bundle.border) * smoothstep(-0.4, 0.4, grain(surface, 8));
    ramp(surface, colours, (surface.v + grain(surface, 6, 2)) / 8);
    brighten(surface, 0.93 + 0.14 * bundle.id - 0.22 * seam + 0.08 * grain(surface, 1.2, 2));
    const fat = smoothstep(0, 1.5, surface.z - top + fatCap + 3 * grain(surface, 16, 2));
    paint(surface, 0xd0ac78, 0.8 * fat * smoothstep(1, 2.2, surface.v));
    surface.bump = 0.2 * grain(surface, 3) - 0.4 * seam;
    finish(surface, 0.4, 0.65, 0.3);
  };

/** The cut face of baked mince. */
export const mincedFace: Material = (surface) => {
  ramp(
    surface,
    [0x5c341c, 0x84583c, 0x987054, 0xb08c6c],
    0.2 + 0.4 * smoothstep(0, 4, surface.v) + 0.3 * grain(surface, 2.6, 3),
  );
  paint(surface, 0xd0b484, 0.7 * smoothstep(0.45, 0.6, grain(surface, 3.7)));
  surface.bump = 0.45 * grain(surface, 2.6, 3);
  finish(surface, 0.5, 0.45, 0.25);
};
