import { layer, plain } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { gauss, hypot, max, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { halved } from '../../shapes/bits';
import { addYolk, eggWhite } from '../eggs/whole';

const AVOCADO_FLESH = [0x2c2c14, 0x587420, 0x94ac3c, 0xc4c860, 0xd8cc78];

/** 1 at the edge of the hollow that holds the egg. */
const hollowAt = (x: number, y: number): number =>
  hypot((x - 2) / 30, y / 25) + 0.07 * noise(x / 9, y / 9);

/** The neck points to +x, and the yolk lies `NECK` mm the other way. */
export function avocadoEgg(random: Random): Mesh[] {
  const NECK = 8;
  const face = (x: number, y: number): number =>
    0.5 * noise(x / 9, y / 9) -
    1.4 * gauss((hollowAt(x + NECK, y) - 1) / 0.07) +
    6 * max(0, 1 - (hypot(x + NECK, y) / 16) ** 2.2) ** 0.7;
  const half = halved(random, 52, 37, 28, 0.24, face, (surface) => {
    if (surface.u < 0.5) return plain([0x20200f, 0x38381a], 0.5, 0.3, 0, 0.45)(surface);
    ramp(surface, AVOCADO_FLESH, (1 - surface.v) * 4.2 + 0.08 * grain(surface, 4, 2));
    scorch(surface, 0.4 * grain(surface, 9, 3) - 0.22);
    surface.bump = 0.12 * grain(surface, 2.6, 2);
    finish(surface, 0.45, 0.35, 0.45);
    surface.x += NECK;
    const hollow = hollowAt(surface.x, surface.y);
    layer(surface, eggWhite, smoothstep(1.02, 0.97, hollow));
    paint(surface, 0xa88030, 0.5 * gauss((hollow - 1) / 0.04));
    addYolk(surface);
  });
  return [half];
}
