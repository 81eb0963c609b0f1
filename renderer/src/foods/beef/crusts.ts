import { cooked, fibrous, HERB_RUB } from '../../materials/cooked';
import { BEEF, PORK } from '../../materials/families';
import { brighten, finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import { lerp, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Specks } from '../../sauces/stews';

/** Yellower than BEEF, which in a heap of small pieces reads as chocolate. */
export const FRIED_BEEF = [0xc4a07c, 0xac8254, 0x906034, 0x70421e, 0x502c12, 0x341c0c, 0x1c1006];

export const CURED = [0xb88464, 0xa0644c, 0x844834, 0x5c2c1c];

export const CUMIN_RUB: Specks = [0xa88444, 3, 0.9, 0.45];

export const panSeared = cooked({
  colours: BEEF,
  level: 0.56,
  char: 0.22,
  rub: [[0x24150c, 3, 0.7, 0.3]],
});
export const grilled = cooked({ colours: BEEF, level: 0.48, char: 0.4, bars: 0.7 });
export const roastLamb = cooked({ colours: PORK, level: 0.76, char: 0.45, rub: [HERB_RUB] });

/** Meat that has come apart along its grain, which runs along x, with its crust left on the high points. */
export const braised =
  (colours: number[], level: number): Material =>
  (surface) => {
    const bundle = noise(
      surface.x / 13 + surface.seed,
      (surface.y + 2 * grain(surface, 11)) / 2,
      surface.z / 2,
    );
    const crust = smoothstep(-0.2, 0.5, grain(surface, 17, 3) + 0.25 * surface.u - 0.1);
    fibrous(colours, level - 0.1 + 0.24 * crust - 0.1 * bundle * (1 - crust))(surface);
    surface.bump = lerp(0.4 * surface.bump + 0.5 * bundle, 0.3 * grain(surface, 2.2, 3), crust);
    finish(surface, 0.4, 0.8, 0.2);
  };

/** Crumbs of mince, some browned and some stained by their sauce. Coating them would make beans of them. */
export const sauced =
  (sauce: number, share: number): Material =>
  (surface) => {
    ramp(surface, FRIED_BEEF, 0.36 + 0.16 * sin(surface.seed) + 0.3 * grain(surface, 2.6, 2));
    paint(
      surface,
      sauce,
      share * (0.8 + 1.1 * fbm(surface.worldX / 12, surface.worldY / 12, 2, 2)),
    );
    surface.bump = 0.45 * grain(surface, 1.7, 2);
    finish(surface, 0.45, 0.65, 0.3);
  };

/** Slices cooked fast in a heap: no two are equally brown, and their edges and folds (v) catch. */
export const flashFried =
  (level: number, rub: Specks[] = []): Material =>
  (surface) => {
    cooked({
      colours: FRIED_BEEF,
      level: level + 0.1 * sin(surface.seed) + 0.2 * surface.w ** 4,
      char: level * 0.4,
      wet: 0.9,
      rub,
    })(surface);
    surface.bump = 0.5 * surface.bump + 0.12 * noise(surface.x / 1.2, surface.y / 7, surface.seed);
  };

/** The cut face of slow-cooked meat. `colours` run inwards over 8 mm, and `fatCap` mm of fat lie under `top`. */
export const slowCookedFace =
  (colours: number[], top: number, fatCap: number): Material =>
  (surface) => {
    const bundle = findCell(
      (surface.y + surface.z * 0.4 + grain(surface, 4)) / 3.6 + surface.seed,
      surface.z / 14,
    );
    const seam = smoothstep(0.18, 0, bundle.border) * smoothstep(-0.4, 0.4, grain(surface, 8));
    ramp(surface, colours, (surface.v + grain(surface, 6, 2)) / 8);
    brighten(surface, 0.93 + 0.16 * bundle.id - 0.3 * seam + 0.05 * grain(surface, 1.2, 2));
    const fat = smoothstep(0, 1.5, surface.z - top + fatCap + 3 * grain(surface, 16, 2));
    paint(surface, 0xd0ac78, 0.8 * fat * smoothstep(1, 2.2, surface.v));
    surface.bump = 0.14 * grain(surface, 4) - 0.2 * seam;
    finish(surface, 0.45, 0.4, 0.3);
  };

/** The cut face of baked mince. */
export const mincedFace: Material = (surface) => {
  ramp(
    surface,
    [0x54301a, 0x785030, 0x8c6844, 0xa4845c],
    0.2 + 0.4 * smoothstep(0, 4, surface.v) + 0.3 * grain(surface, 2.6, 3),
  );
  paint(surface, 0xd0b484, 0.7 * smoothstep(0.45, 0.6, grain(surface, 3.7)));
  surface.bump = 0.45 * grain(surface, 2.6, 3);
  finish(surface, 0.5, 0.45, 0.25);
};
