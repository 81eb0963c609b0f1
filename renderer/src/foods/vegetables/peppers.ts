import { plain, vegetable } from '../../materials/families';
import type { Random } from '../../math/random';
import type { Material, Mesh } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { pip, ring } from '../../shapes/cuts';
import { move } from '../../shapes/transform';

export const redPepper = vegetable([0xe07448, 0xcc3c1a, 0xb42010], [0x8c120a, 0xb4200e]);

export const greenPepper = vegetable([0xb4cc68, 0x84b040], [0x2c6014, 0x44801c], 0.8);

/** A hollow ring with a core of pith and seeds. */
export function chilliSlice(random: Random, diameter: number, wall: Material): Mesh[] {
  const pale = plain([0xd4d890, 0xf0e4b0], 0.4, 0.5, 0.7);
  const core = [0, 2.1, 4.2].flatMap((turn) => {
    const rib = move(chunk(random, diameter * 0.2, 1, 1, 0.8, 0.4, pale), diameter * 0.17);
    const seed = move(pip(4, 1)(random, pale), diameter * 0.13, 2, 1, random(0, 2));
    return move([...rib, ...seed], 0, 0, 0, turn + random(-0.3, 0.3));
  });
  return [ring(diameter, 2.8, 3.2)(random, wall), core].flat();
}
