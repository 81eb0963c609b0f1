import { plain } from '../../materials/families';
import type { Random } from '../../math/random';
import { cos, sin } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { strand } from '../../shapes/bits';
import { tube, vertex } from '../../shapes/mesh';
import { leaf } from '../../shapes/plants';
import { move } from '../../shapes/transform';

export const basilLeaf = (random: Random, length = random(26, 38)): Mesh =>
  leaf(random, length, length * 0.31, {
    colours: [0x4d8c26, 0x336e1c, 0x255616],
    vein: 0x6a9c3c,
    ruffle: 0.8,
    cup: -0.55,
    pucker: 0.35,
    wet: 0.35,
    rib: 0.3,
    step: 0.5,
  });

export const mintLeaf = (random: Random, length = random(20, 28)): Mesh =>
  leaf(random, length, length * 0.32, {
    colours: [0x6cad38, 0x4a9228, 0x35761e],
    vein: 0x2f6a1c,
    ruffle: 0.7,
    cup: 0.25,
    pucker: 0.8,
    wet: 0.08,
    rib: 0.25,
    step: 0.4,
  });

export const herb = plain([0x224a12, 0x386c1c, 0x5c8e2a], 0.45, 0.4, 0.35);

export function dillSprig(random: Random, length = 34): Mesh[] {
  const parts = [strand(random, length, 0.42, 0, herb)];
  for (let i = 0; i < 9; i++) {
    const reach = random(11, 19) * (1 - i / 20);
    const branch = [strand(random, reach, 0.33, 0, herb)];
    for (let j = 0; j < 4; j++) {
      const size = random(5, 9);
      const needle = move(strand(random, size, 0.3, random(-0.5, 0.5), herb), size / 2);
      branch.push(
        ...move(
          needle,
          reach * (j / 5 - 0.3),
          0,
          0,
          ((j % 2) - 0.5) * random(0.7, 1.3),
          random(-0.3, 0),
        ),
      );
    }
    parts.push(
      ...move(
        move(branch, reach / 2),
        length * (i / 10 - 0.3),
        0,
        0,
        ((i % 2) - 0.5) * random(0.8, 1.5),
        random(-0.2, 0),
      ),
    );
  }
  return parts;
}

export function snippedChive(random: Random): Mesh {
  const length = random(2, 4.5);
  return tube(
    10,
    2,
    (angle, t) => vertex((t - 0.5) * length, 1.3 * cos(angle), 1.1 * sin(angle)),
    herb,
  );
}
