export interface Quality {
  /** Size of the finished picture, in pixels. */
  width: number;
  height: number;
  /** Rendering larger and shrinking smooths edges and shadow noise. */
  oversample: number;
  /** Soft light is many hard lights. With few, shadow edges show steps. */
  windowLights: number;
  skyLights: number;
  windowMapSize: number;
  skyMapSize: number;
}

export const FINAL: Quality = {
  width: 1024,
  height: 768,
  oversample: 1.5,
  windowLights: 28,
  skyLights: 24,
  windowMapSize: 900,
  skyMapSize: 520,
};

/** The same scene as the final picture, as cheaply as it can still be judged. */
export const DRAFT: Quality = {
  width: 480,
  height: 360,
  oversample: 1.2,
  windowLights: 8,
  skyLights: 12,
  windowMapSize: 600,
  skyMapSize: 360,
};
