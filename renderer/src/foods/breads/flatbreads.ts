import { griddled, ovenCrust, seedy } from '../../materials/dough';
import { layer } from '../../materials/families';
import { finish, grain, ramp, specks, stain } from '../../materials/surface';
import { noise } from '../../math/noise';
import { gauss, max, PI, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { oblong, type Outline, type Round, wavy } from '../../shapes/round';

/** Thin enough to ripple. */
export const flatbread = (
  radius: number,
  height: number,
  crust: Material,
  outline = wavy(0.06),
): Round => ({
  radius,
  height,
  shoulder: height * 1.3,
  ragged: 0.25,
  step: 0.9,
  outline,
  relief: (x, y, fromEdge, seed) =>
    (1 + noise(x / 22 + seed, y / 22)) * (1 + 1.5 * gauss(fromEdge / 14)) +
    height * 0.5 * max(0, noise(x / 14, y / 14, seed)),
  crust,
});

export const TORTILLA = flatbread(65, 2.6, griddled([0xe8d4a4, 0xdcc088], 15, 0.8));

export const COCONUT_FLATBREAD = flatbread(
  80,
  3,
  griddled([0xdcc8a4, 0xccb088], 24, 0.95, 0.25),
  wavy(0.09, 2),
);

const teardrop: Outline = (angle, seed) =>
  oblong(0.68, 2.1, 0.12)(angle, seed) + 0.3 * gauss((angle - PI) / 0.55);

export const NAAN = flatbread(68, 7, griddled([0xecd8a8, 0xe4c480], 21, 1.15, 0.8), teardrop);

const zaatar = seedy(
  (surface) => {
    ramp(
      surface,
      [0x44380e, 0x74601a, 0x9c7c28],
      0.5 + 0.6 * grain(surface, 1.2, 2) + 0.4 * grain(surface, 9, 2),
    );
    surface.bump = 0.3 * grain(surface, 1.2, 2);
    finish(surface, 0.5, 0.3, 0.15);
    specks(surface, 0x68200f, 2.2, 0.6, 0.4);
  },
  [[0xdcc088, 3.2, 0.3]],
);

export const MANAKISH: Round = {
  ...flatbread(62, 6, (surface) => {
    ovenCrust(0.36, 0.3, 0.2)(surface);
    const spread = surface.w + 4 * grain(surface, 11, 3);
    stain(surface, 0xd8b840, 0.6 * smoothstep(8, 12, spread));
    layer(surface, zaatar, smoothstep(11, 13.5, spread));
  }),
  relief: (x, y, fromEdge, seed) =>
    (4 + 2 * noise(x / 15, y / 15, seed)) * gauss((fromEdge - 6) / 6) +
    1.5 * noise(x / 11 + seed, y / 11),
};
