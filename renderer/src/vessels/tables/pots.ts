import { stoneware } from '../../materials/tableware';
import { cos, PI, sin } from '../../math/scalar';
import type { Look } from '../../plating/look';
import { add } from '../../plating/pile';
import { disc } from '../../plating/zone';
import type { Material, Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { bowl, lathe } from '../round';
import { marked, type VesselEntry } from '../vessel';

/** Two flat loops, one each side of a pot of radius `r`. */
const handles = (r: number, z: number, yaw: number, material: Material): Mesh[] =>
  [yaw, yaw + PI].flatMap((bearing) =>
    move(
      tube(
        16,
        40,
        (angle, t) => {
          const span = r * 0.27 + 5 * cos(angle);
          return vertex(
            r * 0.94 + span * 0.85 * sin(t * PI) ** 0.6,
            span * cos(t * PI),
            z + 4 * sin(angle),
          );
        },
        material,
      ),
      0,
      0,
      0,
      bearing,
    ),
  );

/** A pot with upright sides, filled nearly to the brim. `lining` replaces the glaze inside. */
const pot = (
  r: number,
  h: number,
  outside: (look: Look) => Material,
  lining?: Material,
): VesselEntry => ({
  kind: 'deep',
  set(stage, look, sauce) {
    const fill = { level: h - 16, zone: disc(r - 5) };
    const glaze = outside(look);
    const lined: Material = (surface) =>
      (lining && surface.u < r - 5 && surface.z > 20 ? lining : glaze)(surface);
    // prettier-ignore
    const profile = [[0, 6], [r * 0.7, 6], [r - 12, 14], [r - 8, h * 0.55], [r - 6.5, h - 6], [r - 5, h - 1],
      [r - 1.5, h], [r + 1, h - 3], [r - 1, h - 9], [r - 1.5, h * 0.5], [r - 7, 10], [r * 0.75, 0]];
    add(stage, [
      lathe(
        profile,
        marked(
          lined,
          disc(r - 7.5),
          fill.level - 2,
          sauce && { ...sauce, tideMark: [sauce.film, sauce.film, sauce.film] },
        ),
        0.3,
      ),
      ...handles(r, h - 12, stage.random(0.15, 0.5), glaze),
    ]);
    return { zone: disc(r - 14), radius: r + 4, fill, tilt: 34, margin: 1.14 };
  },
});

const ENAMEL = { body: 0xe4dac4, rim: 0xe4dac4 };
const BLACK_CLAY = { body: 0x30241e, rim: 0x4c3020 };

export const POTS: Table<VesselEntry> = {
  'dutch-oven': pot(122, 78, ({ accent }) => stoneware(accent, 300), stoneware(ENAMEL, 300)),
  crock: pot(76, 56, ({ accent }) => stoneware(accent, 77)),
  'clay-pot': pot(88, 60, () => stoneware(BLACK_CLAY, 89)),
  'noodle-bowl': {
    kind: 'deep',
    set(stage, { accent }) {
      add(stage, bowl(104, 66, stoneware(accent, 104)));
      return {
        zone: disc(86),
        radius: 102,
        fill: { level: 53, zone: disc(96) },
        tilt: 35,
        margin: 1.12,
      };
    },
  },
  'soup-plate': {
    kind: 'shallow',
    set(stage, { glaze }) {
      // prettier-ignore
      const profile = [[0, 6], [45, 6], [70, 12], [83, 25], [88, 32], [95, 34], [114, 37], [119, 37],
        [118, 33], [94, 28], [78, 8], [55, 0]];
      add(stage, lathe(profile, stoneware(glaze, 119), 0.4));
      return {
        zone: disc(74),
        radius: 119,
        fill: { level: 26, zone: disc(86) },
        tilt: 36,
        margin: 1.2,
      };
    },
  },
};
