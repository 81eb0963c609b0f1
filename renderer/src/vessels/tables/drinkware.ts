import { paper } from '../../materials/tableware';
import { disc } from '../../plating/zone';
import type { Table } from '../../tables';
import { addGlassOf, glassRadiusAt } from '../glass';
import type { VesselEntry } from '../vessel';

export const DRINKWARE: Table<VesselEntry> = {
  glass: {
    kind: 'drink',
    set(stage, _look, sauce) {
      const level = 92;
      addGlassOf(stage, sauce?.material ?? paper, level);
      return {
        zone: disc(30),
        radius: 42,
        fill: { level, zone: disc(glassRadiusAt(level) - 2) },
        tilt: 63,
        margin: 1.1,
        small: true,
        tall: true,
        footprint: 100,
      };
    },
  },
};
