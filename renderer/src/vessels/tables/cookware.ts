import { castIron, stoneware } from '../../materials/tableware';
import { add } from '../../plating/pile';
import { disc } from '../../plating/zone';
import type { Table } from '../../tables';
import { bakingDish } from '../ovenware';
import { skillet } from '../round';
import { marked, type VesselEntry } from '../vessel';

export const COOKWARE: Table<VesselEntry> = {
  skillet: {
    kind: 'shallow',
    set(stage, _look, sauce) {
      const { random } = stage;
      add(stage, skillet(130, random(0.45, 0.8), marked(castIron, disc(122), 21, sauce)));
      return {
        zone: disc(112),
        radius: 130,
        fill: { level: 21, zone: disc(122) },
        tilt: 35,
        margin: 0.95,
      };
    },
  },
  'baking-dish': {
    kind: 'shallow',
    set(stage, { accent }, sauce) {
      const { random } = stage;
      const inside = { ...disc(0), rx: 132, ry: 92, squareness: 6, yaw: random(0.14, 0.26) };
      add(stage, bakingDish(inside, marked(stoneware(accent, 200), inside, 36, sauce)));
      return {
        zone: { ...inside, rx: 125, ry: 85 },
        radius: 128,
        fill: { level: 31, zone: inside },
        tilt: 38,
        margin: 0.86,
      };
    },
  },
};
