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
  /** Detail smaller than this many millimetres casts no shadow. */
  windowWeld: number;
  skyWeld: number;
}

export const FINAL: Quality = {
  width: 1024,
  height: 768,
  oversample: 1.25,
  windowLights: 24,
  skyLights: 18,
  windowMapSize: 760,
  skyMapSize: 380,
  windowWeld: 0.85,
  skyWeld: 1.8,
};

/** The same scene as the final picture, as cheaply as it can still be judged. */
export const DRAFT: Quality = {
  width: 400,
  height: 300,
  oversample: 1.2,
  windowLights: 10,
  skyLights: 10,
  windowMapSize: 420,
  skyMapSize: 260,
  windowWeld: 1.4,
  skyWeld: 2.4,
};
