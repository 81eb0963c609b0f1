import { fbm, findCell, noise } from '../math/noise';
import { clamp, lerp, smoothstep } from '../math/scalar';
import type { Surface } from '../render/scene';

/** Blends a 0xRRGGBB colour over the surface. */
export function paint(surface: Surface, colour: number, opacity = 1): void {
  const t = clamp(opacity);
  surface.r += ((colour >> 16) / 255 - surface.r) * t;
  surface.g += (((colour >> 8) & 255) / 255 - surface.g) * t;
  surface.b += ((colour & 255) / 255 - surface.b) * t;
}

/** Filters the surface through a clear colour, as syrup or oil does. */
export function stain(surface: Surface, colour: number, strength: number): void {
  surface.r *= lerp(1, (colour >> 16) / 255, strength);
  surface.g *= lerp(1, ((colour >> 8) & 255) / 255, strength);
  surface.b *= lerp(1, (colour & 255) / 255, strength);
}

/** Paints the colour found at `position` (0..1) along a list of stops. */
export function ramp(
  surface: Surface,
  stops: readonly number[],
  position: number,
  opacity = 1,
): void {
  const { r, g, b } = surface;
  const t = clamp(position, 0, 0.9999) * (stops.length - 1);
  const i = t | 0;
  paint(surface, stops[i]);
  paint(surface, stops[i + 1], t - i);
  surface.r = lerp(r, surface.r, opacity);
  surface.g = lerp(g, surface.g, opacity);
  surface.b = lerp(b, surface.b, opacity);
}

export function brighten(surface: Surface, factor: number): void {
  surface.r *= factor;
  surface.g *= factor;
  surface.b *= factor;
}

export function finish(
  surface: Surface,
  roughness: number,
  wet: number,
  translucency: number,
): void {
  surface.roughness = roughness;
  surface.wet = wet;
  surface.translucency = translucency;
}

/** Noise fixed to the piece, with features `size` mm wide. */
export const grain = (surface: Surface, size: number, octaves = 1): number =>
  fbm(
    surface.x / size + surface.seed,
    surface.y / size + size * 3.1,
    surface.z / size + 0.37,
    octaves,
  );

/** Seasoning from above: ragged dots up to `size` mm, on the share `density` of a grid `gap` mm apart. */
export function specks(
  surface: Surface,
  colour: number,
  gap: number,
  size: number,
  density: number,
  lift = 0.15,
): void {
  const cell = findCell(
    surface.worldX / gap,
    (surface.worldY + surface.worldZ * 0.4) / gap,
    colour,
  );
  if (cell.id > density) return;
  const radius = (size * (0.3 + 0.7 * (cell.id / density) ** 2)) / gap; // many small, few large
  if (cell.distance > radius * 2) return;
  const ragged =
    radius * 0.75 * noise((surface.worldX / size) * 0.9, (surface.worldY / size) * 0.9);
  const cover = smoothstep(radius * 1.15, radius * 0.75, cell.distance + ragged);
  paint(surface, colour, cover * 0.93);
  surface.bump += cover * lift;
  surface.translucency *= 1 - cover;
  surface.wet *= 1 - 0.6 * cover;
}

export const blackPepper = (surface: Surface, density = 0.3): void =>
  specks(surface, 0x24150c, 3.4, 0.62, density);
