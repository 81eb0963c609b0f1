import { wood } from '../materials/tableware';
import type { Mesh } from '../render/scene';
import { solid } from '../shapes/mesh';
import { move } from '../shapes/transform';
import { lathe } from './round';

export function roundBoard(r: number): Mesh {
  // prettier-ignore
  const profile = [[0, 12], [r * 0.5, 12], [r - 12, 12], [r - 6, 12], [r - 2, 11.6], [r, 9],
    [r, 4], [r - 2, 0]];
  return lathe(profile, wood([0x7c502c, 0xb07f4e, 0xcfa36f], 900), 0);
}

export const longBoard = (yaw: number): Mesh[] =>
  move(solid(170, 112, 7, 0.8, 1.5, null, wood([0x6c4424, 0x9c6c40, 0xbe9060], 900)), 0, 0, 7, yaw);
