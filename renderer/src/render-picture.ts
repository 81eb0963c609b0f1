import { hashText, seededRandom } from './math/random';
import type { Plating } from './plating/description';
import { plateDish } from './plating/plate';
import { emptyStage } from './plating/stage';
import { makeView } from './render/camera';
import { develop } from './render/develop';
import { mergeMeshes } from './render/geometry';
import { overlayGlass } from './render/glass';
import type { Quality } from './render/quality';
import { shade } from './render/shade';
import { castShadows } from './render/shadows';
import { paintSurfaces } from './render/surfaces';

/** RGB bytes, larger than the finished picture by the quality's `oversample`. */
export interface Rendering {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** The whole pipeline. The same description and seed always give the same bytes. */
export function renderPicture(plating: Plating, seed: string, quality: Quality): Rendering {
  const { take = 1 } = plating;
  const random = seededRandom(hashText(take === 1 ? seed : `${seed}/${take}`));
  const stage = emptyStage(random);
  const camera = plateDish(stage, plating);

  const width = Math.round(quality.width * quality.oversample);
  const height = Math.round(quality.height * quality.oversample);
  const view = makeView(camera, width, height);
  const geometry = mergeMeshes(stage.meshes);
  const seen = paintSurfaces(random, geometry, stage.coats, view);
  const picture = shade(seen, castShadows(geometry, seen, view, quality), view);
  overlayGlass(picture, stage.glass, seen, view);
  return { bytes: develop(random, picture, seen.nearness, view), width, height };
}
