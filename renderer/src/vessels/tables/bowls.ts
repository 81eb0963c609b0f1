import { grain, paint } from '../../materials/surface';
import { stoneware } from '../../materials/tableware';
import { hypot, smoothstep } from '../../math/scalar';
import { add } from '../../plating/pile';
import { disc } from '../../plating/zone';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { roundBoard } from '../boards';
import { ramekin } from '../ovenware';
import { bowl } from '../round';
import type { VesselEntry } from '../vessel';

export const BOWLS: Table<VesselEntry> = {
  'pasta-bowl': {
    kind: 'shallow',
    set(stage, { glaze }) {
      add(stage, bowl(112, 36, stoneware(glaze, 112)));
      return { zone: disc(84), radius: 112, fill: { level: 24, zone: disc(102) }, margin: 1.02 };
    },
  },
  bowl: {
    kind: 'deep',
    set(stage, { accent }, sauce) {
      const china = stoneware(accent, 86);
      add(
        stage,
        bowl(86, 56, (surface) => {
          china(surface);
          if (sauce && surface.up > 0 && hypot(surface.worldX, surface.worldY) < 82)
            paint(
              surface,
              sauce.film,
              0.8 * smoothstep(50, 47.5, surface.worldZ + 2 * grain(surface, 12, 3)),
            );
        }),
      );
      return {
        zone: disc(73),
        radius: 84,
        fill: { level: 45, zone: disc(80) },
        tilt: 37,
        margin: 1.12,
      };
    },
  },
  ramekin: {
    kind: 'deep',
    set(stage, { accent }) {
      add(stage, roundBoard(128));
      add(stage, move(ramekin(48, 40, stoneware(accent, 49)), 0, 0, 12));
      return {
        zone: disc(38),
        radius: 50,
        fill: { level: 46, zone: disc(45) },
        tilt: 38,
        margin: 0.88,
        small: true,
        footprint: 128,
      };
    },
  },
};
