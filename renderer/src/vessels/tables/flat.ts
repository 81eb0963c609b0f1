import { stoneware } from '../../materials/tableware';
import { add } from '../../plating/pile';
import { disc } from '../../plating/zone';
import type { Table } from '../../tables';
import { longBoard, roundBoard } from '../boards';
import { plate } from '../round';
import { addParchment } from '../table';
import type { VesselEntry } from '../vessel';

export const FLAT_VESSELS: Table<VesselEntry> = {
  plate: {
    kind: 'flat',
    set(stage, { glaze }) {
      add(stage, plate(122, stoneware(glaze, 122)));
      return { zone: disc(98), radius: 122, margin: 1.1 };
    },
  },
  'side-plate': {
    kind: 'flat',
    set(stage, { glaze }) {
      add(stage, plate(96, stoneware(glaze, 96)));
      return { zone: disc(74), radius: 96, margin: 1.16 };
    },
  },
  board: {
    kind: 'flat',
    set(stage) {
      const { random } = stage;
      add(stage, longBoard(random(0.22, 0.34)));
      return { zone: { ...disc(100), rx: 125 }, radius: 88, footprint: 200, margin: 1.08 };
    },
  },
  'round-board': {
    kind: 'flat',
    set(stage) {
      add(stage, roundBoard(146));
      return { zone: disc(120), radius: 146, margin: 1 };
    },
  },
  parchment: {
    kind: 'flat',
    set(stage) {
      const { random } = stage;
      addParchment(stage, 270, 215, random(-0.2, 0.2), 2);
      return {
        zone: { ...disc(88), rx: 112, squareness: 3 },
        radius: 95,
        footprint: 300,
        margin: 0.88,
      };
    },
  },
};
