import { broil } from '../../materials/seared';
import { ceil, cos, max, min, sin, smoothstep, sqrt } from '../../math/scalar';
import { addFilm, dip, fillWith, poolJuices } from '../../plating/liquids';
import { add } from '../../plating/pile';
import { place, sizeOf, spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, reachIn, scaled } from '../../plating/zone';
import { move } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import type { Arrangement, Ingredients } from '../layout';

/** Long pieces lying roughly the same way, as tongs would leave them. The mix goes on top. */
export function sheaf(
  stage: Stage,
  { vessel: { zone }, vesselMeshes, main, mix }: Ingredients<'main'>,
): Arrangement {
  const { random } = stage;
  const before = stage.pile.slice();
  const [length, width] = sizeOf(random, main);
  const yaw = zone.yaw + (length > 120 ? 0.75 : 0.45);
  const slack = max(10, zone.rx * 0.95 - length * 0.62);
  const half = min(zone.ry * 0.9, (main.count * min(width, 11)) / 2.6);
  const spread = { ...disc(half), rx: slack + length * 0.3, yaw };
  for (let i = 0; i < main.count; i++) {
    const late = i / main.count;
    const across = (((i * 0.618) % 1) * 2 - 1) * half * (1 - 0.45 * late * late);
    const along = random(-1, 1) * slack * sqrt(1 - 0.8 * (across / half) ** 2);
    const askew = (random(-1, 1) * (7 + 34 * late)) / length; // upper pieces cross, short ones most
    place(
      stage,
      main,
      along * cos(yaw) - across * sin(yaw),
      along * sin(yaw) + across * cos(yaw),
      yaw + askew,
    );
  }
  if (!main.crisp) poolJuices(stage, vesselMeshes, before, [0xf0d068, 0xd0a030]);
  spaceOut(stage, mix, scaled(spread, 0.85));
  return { crown: scaled(spread, 0.7), spread: [spread], spaced: true, tilt: 36 };
}

/** Slices overlapping in rows, half under a sauce, with cheese browned over them. */
export function shingled(
  stage: Stage,
  { vessel, sauce, main }: Ingredients<'sauce' | 'main'>,
): Arrangement {
  const { random } = stage;
  const { level, zone } = fillOf(vessel);
  const [length, width] = sizeOf(random, main);
  const room = { ...zone, rx: zone.rx - length * 0.4, ry: zone.ry - width * 0.42, yaw: 0 };
  const rows = ceil(room.ry / (width * 0.42));
  const first = stage.meshes.length;
  for (let row = 0; row <= rows; row++) {
    for (
      let along = -room.rx + random(0, 5);
      along < room.rx;
      along += length * random(0.32, 0.42)
    ) {
      const across = room.ry * ((2 * row) / rows - 1) * 0.86 + random(-2, 2);
      if (reachIn(room, along, across) > 1.02) continue;
      const slice = move(
        main.make(random),
        along,
        across,
        level + random(3, 5),
        random(-0.2, 0.2),
        random(0.36, 0.46),
      );
      add(stage, dip(move(slice, 0, 0, 0, zone.yaw), 5));
    }
  }
  addFilm(stage, level, sauce.film);
  fillWith(stage, sauce, level, zone);
  const gratin = new Set(stage.meshes.slice(first));
  stage.coats.push((surface, mesh) => {
    if (!gratin.has(mesh)) return;
    const { worldX: x, worldY: y, worldZ: z } = surface;

    const rim = smoothstep(0.85, 1, reachIn(zone, x, y));
    const sliceEdge = smoothstep(0.78, 1, surface.w);
    broil(surface, 0.02 * (z - level) - 0.16 + 0.36 * sliceEdge + 0.55 * rim);
  });
  const top = scaled(vessel.zone, 0.85);
  return { crown: top, spread: [top], spaced: true };
}
