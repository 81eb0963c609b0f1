/** Strands and leaves, which mat together. */
export const TANGLED = { tumble: 0.1, give: 0.3, drape: 6 };

/** Bite-sized cuts, which find a face to lie on. */
export const PIECES = { tumble: 0.4, give: 0.12, settle: 0.4 };
