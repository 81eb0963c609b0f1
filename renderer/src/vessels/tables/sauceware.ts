import { finish, grain, ramp } from '../../materials/surface';
import { paper, stoneware } from '../../materials/tableware';
import { cos, gauss, PI, sin, smoothstep } from '../../math/scalar';
import { add } from '../../plating/pile';
import type { Stage } from '../../plating/stage';
import { disc } from '../../plating/zone';
import type { Material, Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { addGlassWall, againstGlass } from '../glass';
import { bakingDish } from '../ovenware';
import { bowl, lathe } from '../round';
import { marked, type Vessel, type VesselEntry } from '../vessel';

/** A small vessel for a sauce, framed whole, with room for props at the edges. `radius` is its inside radius at the `level`. */
const forSauce = (radius: number, level: number, outside: number, tilt: number): Vessel => ({
  zone: disc(radius - 6),
  radius: outside,
  fill: { level, zone: disc(radius) },
  tilt,
  margin: 1.3,
  tall: true,
  footprint: outside + 45,
});

/** Pulls the lip towards -x into a spout, and adds a handle opposite. */
function jug(material: Material): Mesh[] {
  // prettier-ignore
  const profile = [[0, 6], [30, 7], [40, 25], [39, 48], [37.5, 62], [39.5, 71], [41.5, 72], [42.5, 69], [41, 60], [43.5, 44], [45, 24], [39, 6], [32, 0]];
  const body = warp(lathe(profile, material, 0), (x, y, z) => {
    const spout = gauss(y / 15) * smoothstep(0, -20, x) * smoothstep(46, 74, z) ** 1.5;
    return [x - 15 * spout, y, z - 2 * spout];
  });
  const handle = tube(
    16,
    50,
    (angle, t) => {
      const reach = 20 + 3 * cos(angle);
      return vertex(
        40 + 1.25 * reach * sin(t * PI),
        5.5 * sin(angle),
        41 + reach * cos(t * PI) + 4 * sin(t * PI),
      );
    },
    material,
  );
  return [body, handle];
}

const JAR_LEVEL = 62;

/** A squat jar with a threaded neck, and the sauce seen through its wall. */
function addJar(stage: Stage, contents: Material): void {
  // prettier-ignore
  const inside = [[0, 2], [33, 2], [38.5, 6], [39.5, 20], [39.5, 36], [39.5, 50], [38.4, 57], [36.5, JAR_LEVEL + 2]];
  add(stage, lathe(inside, againstGlass(contents), 0));
  // prettier-ignore
  const wall = [[37, 0.3], [41, 2], [42.3, 8], [42.3, 30], [42.3, 50], [41.5, 57], [39, 62], [41, 64], [39, 66], [40.6, 68.5], [39, 71], [39, 73.5], [37.5, 75], [36, 73], [36, 67], [36.4, JAR_LEVEL]];
  addGlassWall(stage, wall, contents);
}

const granite: Material = (surface) => {
  ramp(
    surface,
    [0x3c3c3c, 0x787670, 0xb4b0a8],
    0.4 + 0.45 * grain(surface, 1.1, 2) + 0.2 * grain(surface, 20),
  );
  surface.bump = 0.12 * grain(surface, 1.6, 2);
  finish(surface, 0.75, 0.05, 0);
};

export const SAUCEWARE: Table<VesselEntry> = {
  'small-bowl': {
    kind: 'deep',
    set(stage, { accent }) {
      add(stage, bowl(62, 44, stoneware(accent, 62)));
      return { ...forSauce(57, 38, 64, 40), margin: 1.24 };
    },
  },
  jug: {
    kind: 'deep',
    set(stage, { accent }) {
      add(stage, move(jug(stoneware(accent, 200)), 0, 0, 0, stage.random(0.2, 0.45)));
      return forSauce(39.5, 64, 47, 44);
    },
  },
  jar: {
    kind: 'deep',
    set(stage, _look, sauce) {
      addJar(stage, sauce?.material ?? paper);
      return forSauce(36.5, JAR_LEVEL + 2, 43, 52);
    },
  },
  mortar: {
    kind: 'deep',
    set(stage) {
      // prettier-ignore
      const profile = [[0, 14], [34, 20], [49, 38], [53, 52], [55, 56], [62, 56.5], [66, 54], [65, 38], [56, 16], [46, 7], [47, 0]];
      add(stage, lathe(profile, granite));
      return { ...forSauce(53, 48, 69, 38), margin: 1.2 };
    },
  },
  'gratin-dish': {
    kind: 'shallow',
    set(stage, { accent }, sauce) {
      const inside = { ...disc(76), rx: 106, squareness: 2.4, yaw: stage.random(0.15, 0.35) };
      add(stage, bakingDish(inside, marked(stoneware(accent, 200), inside, 39, sauce)));
      return {
        zone: { ...inside, rx: 99, ry: 69 },
        radius: 106,
        fill: { level: 36, zone: inside },
        tilt: 36,
        margin: 1.06,
        footprint: 130,
      };
    },
  },
};
