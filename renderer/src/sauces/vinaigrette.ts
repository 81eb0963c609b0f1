import { finish, grain, paint, ramp, specks, stain } from '../materials/surface';
import { gauss, smoothstep } from '../math/scalar';
import type { Material } from '../render/scene';
import { clearSauce, type Sauce, streaks } from './sauce';

/** How far up the jar the vinegar has settled, mm. */
const VINEGAR_MM = 21;

/** Oil standing over red wine vinegar. It glows on the side away from the window, as clear things do. */
const separated: Material = (surface) => {
  const { x, z } = surface;
  const glow = gauss((x - 16) / 24) * smoothstep(70, 40, z);
  ramp(
    surface,
    [0x7c6410, 0xac8c1c, 0xdcbc38, 0xf8e878],
    0.2 + 0.8 * glow + 0.06 * streaks(surface, 30),
  );
  const above = z - VINEGAR_MM + 0.6 * grain(surface, 5);
  ramp(
    surface,
    [0x681410, 0x9c2c18, 0xd86030],
    0.15 + 0.6 * glow + above / 90,
    smoothstep(1, -1, above),
  );
  paint(surface, 0xe8b860, 0.6 * gauss((above - 1) / 1.6));
  // The herbs gather where the two meet, and those further in are only shadows.
  const herbs = 0.16 + 0.75 * gauss((above - 2) / 7);
  stain(surface, 0x909048, herbs * 1.1 * smoothstep(0.25, 0.6, grain(surface, 3)));
  specks(surface, 0x44501a, 2.6, 0.9, herbs);
  specks(surface, 0xa82c10, 6, 0.9, herbs * 0.6);
  surface.bump = 0.3 * grain(surface, 12);
  finish(surface, 0.14, 1.4, 0.9);
};

export const VINAIGRETTE: Sauce = {
  ...clearSauce('olive-oil vinegar-red-wine oregano*', 0xd0b030),
  material: separated,
};
