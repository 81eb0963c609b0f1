import type { Random } from '../math/random';
import type { Scene } from '../render/scene';
import { emptyMap } from './pile';

/** A scene being built, with the chance that it draws on. Each picture has its own. */
export interface Stage extends Scene {
  random: Random;
  /** The height of everything placed so far; see pile.ts. */
  pile: Float32Array;
}

export const emptyStage = (random: Random): Stage => ({
  random,
  meshes: [],
  glass: [],
  coats: [],
  pile: emptyMap(),
});
