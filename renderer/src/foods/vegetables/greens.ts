import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { hypot, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { leaf } from '../../shapes/plants';
import { warp } from '../../shapes/transform';

export const romaineLeaf = (random: Random): Mesh =>
  leaf(random, random(40, 64), random(14, 22), {
    colours: [0xd8e294, 0xa6c650, 0x70a632, 0x447c22],
    vein: 0xd8e4a8,
    ruffle: 3.8,
    cup: random(-0.3, 0.8),
    pucker: 1.3,
    rib: 2,
    pointed: 0.45,
    wet: 0.35,
    step: 0.9,
  });

export const choppedLettuce = (random: Random): Mesh =>
  leaf(random, random(20, 30), random(9, 14), {
    colours: [0xe2e8a8, 0xb8d060, 0x7cb036, 0x4c8424],
    vein: 0xe4ecbc,
    ruffle: 3.2,
    cup: random(-0.5, 0.8),
    pucker: 1.1,
    rib: random(0.2, 1.8),
    pointed: 0.22,
    wet: 0.5,
    step: 0.7,
  });

/** A whole leaf curled into a boat. */
export function lettuceCup(random: Random): Mesh {
  const blade = leaf(random, random(122, 134), random(43, 47), {
    colours: [0xe0eaa4, 0xb4d460, 0x86bc3c, 0x5a9a2a],
    vein: 0xe4eebc,
    ruffle: 2.6,
    cup: 0.62,
    pucker: 1.7,
    rib: 2.4,
    pointed: 0.36,
    wet: 0.35,
    step: 0.6,
  });
  const seed = random(0, 99);
  return warp(blade, (x, y, z) => {
    const frill = smoothstep(0.6, 1.05, hypot(x / 64, y / 45)) * 3.5 * noise(x / 7 + seed, y / 7);
    return [x, y * 0.86 + frill * 0.5, z + x * x * 0.0075 + frill];
  });
}

/** Crumpled, because flat leaves look laid on top of a sauce. */
export function wiltedSpinach(random: Random): Mesh {
  const blade = leaf(random, random(26, 46), random(8, 13), {
    colours: [0x587420, 0x385216, 0x243a0e],
    vein: 0x62802c,
    ruffle: 1.4,
    cup: random(-0.3, 0.1),
    pucker: 0.55,
    wet: 0.6,
    rib: 0.45,
    step: 0.5,
  });
  const seed = random(0, 99);
  const bend = random(-0.03, 0.03);
  return warp(blade, (x, y, z) => [
    x + 2.5 * noise(x / 9, y / 6, seed),
    y * 0.8 + bend * x * x + 3.5 * noise(x / 13 + seed, y / 9),
    z * 0.6 + 1.9 * noise(x / 15 + seed, y / 4.2),
  ]);
}
