import { finish, grain, ramp } from '../../materials/surface';
import { castIron, stoneware } from '../../materials/tableware';
import { findCell, noise } from '../../math/noise';
import { cos, gauss, min, PI, sin, spline } from '../../math/scalar';
import { add } from '../../plating/pile';
import { disc, pointIn, type Zone } from '../../plating/zone';
import type { Material, Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { bowl } from '../round';
import { marked, type VesselEntry } from '../vessel';

/** Sweeps a profile of [millimetres outside the outline, height] round an outline, and closes its floor. */
const rimmed = (outline: Zone, profile: number[][], material: Material): Mesh =>
  tube(
    300,
    profile.length * 10,
    (angle, t) => {
      const offset = spline(profile, t, 0);
      const grown = { ...outline, rx: outline.rx + offset, ry: outline.ry + offset };
      const [x, y] = pointIn(grown, angle, min(1, t * profile.length));
      return vertex(x, y, spline(profile, t, 1), offset);
    },
    material,
  );

/** Aluminium, stained by many roasts. */
const usedTin: Material = (surface) => {
  const stains = grain(surface, 34, 4);
  ramp(surface, [0x8c8880, 0x6c645a, 0x4c3c2c], 0.35 + 0.6 * stains + 0.3 * gauss(surface.u / 6));
  surface.bump = 0.03 * noise(surface.x / 20, surface.y / 0.6);
  finish(surface, 0.42, 0.25, 0);
};

const hammeredSteel: Material = (surface) => {
  const dent = findCell(surface.x / 7, surface.y / 7 + surface.z / 9).distance;
  ramp(surface, [0x24221f, 0x44403c, 0x78726a], 0.4 + 0.4 * dent + 0.3 * grain(surface, 30, 2));
  surface.bump = 0.6 * dent * dent;
  finish(surface, 0.3, 0.6, 0);
};

/** A round-bottomed pan with a loop handle on each side. */
const roundPan = (r: number, height: number, material: Material): VesselEntry => ({
  kind: 'shallow',
  set(stage, _look, sauce) {
    const yaw = stage.random(0.2, 0.5);
    const fill = { level: height * 0.66, zone: disc(r * 0.89) };
    const loop = (side: number): Mesh[] =>
      move(
        tube(
          12,
          40,
          (angle, t) => {
            const reach = 27 + 3.6 * cos(angle);
            const out = reach * sin(t * PI);
            return vertex(
              r - 5 + out,
              reach * cos(t * PI),
              height - 4 + out * 0.35 + 3.6 * sin(angle),
            );
          },
          material,
        ),
        0,
        0,
        0,
        yaw + side,
      );
    add(stage, [
      ...bowl(r, height, marked(material, fill.zone, fill.level, sauce)),
      ...loop(0),
      ...loop(PI),
    ]);
    return { zone: disc(r * 0.78), radius: r, fill, tilt: 36, margin: 1.04 };
  },
});

export const SERVING_VESSELS: Table<VesselEntry> = {
  platter: {
    kind: 'flat',
    set(stage, { glaze }) {
      const outline = { ...disc(98), rx: 140, squareness: 2.5, yaw: stage.random(0.1, 0.3) };
      // prettier-ignore
      const profile = [[-30, 6], [-12, 6], [0, 6.5], [10, 10], [19, 16], [22, 17], [23, 14], [10, 3], [-10, 0]];
      add(stage, rimmed(outline, profile, stoneware(glaze, 23)));
      return { zone: outline, radius: 140, footprint: 170, margin: 1.02 };
    },
  },
  'sheet-pan': {
    kind: 'flat',
    set(stage) {
      const outline = { ...disc(108), rx: 155, squareness: 12, yaw: stage.random(0.1, 0.24) };
      // prettier-ignore
      const profile = [[-30, 4], [-10, 4], [-1, 4.5], [3, 12], [5, 19], [9, 20], [11, 17], [6, 14], [2, 0]];
      add(stage, rimmed(outline, profile, usedTin));
      return {
        zone: { ...outline, rx: 140, ry: 98, squareness: 4 },
        radius: 150,
        footprint: 210,
        margin: 0.98,
      };
    },
  },
  wok: roundPan(138, 50, castIron),
  kadai: roundPan(104, 50, hammeredSteel),
};
