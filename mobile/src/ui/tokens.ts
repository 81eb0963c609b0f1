export const LIGHT = {
  background: '#FBF8F2',
  card: '#FFFFFF',
  text: '#1F2420',
  muted: '#636960',
  line: '#E8E2D6',
  /** The edge of a field or a tick box, which needs 3:1 against its ground. */
  outline: '#868B80',
  accent: '#2F6B3F',
  accentTint: '#E4F0E2',
  onAccent: '#FFFFFF',
  fat: '#D99A2B',
  protein: '#B5523B',
  danger: '#A83A22',
  dangerTint: '#FBE9E3',
  paper: '#FBF0D9',
  paperLine: '#EFDDB6',
  scrim: 'rgba(20, 23, 19, 0.55)',
  onPicture: '#FFFFFF',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  background: '#141713',
  card: '#1F241E',
  text: '#F1EFE8',
  muted: '#A5AB9F',
  line: '#30362E',
  outline: '#747C6F',
  accent: '#8FD19B',
  accentTint: '#243527',
  onAccent: '#10200F',
  danger: '#F2A08B',
  dangerTint: '#3A231D',
  paper: '#2E2A1B',
  paperLine: '#48402A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const HEADING_FONT = 'Fraunces_600SemiBold';

export const MARGIN = 16;
export const RADIUS = 14;
export const TOUCH = 44;

/** From this width, a screen may put two things side by side. */
export const WIDE = 760;
/** From this width, the tabs stand beside the screen. No phone reaches it, even on its side. */
export const WIDEST = 1000;
/** Below this height, as on a phone with its keyboard up, a screen leaves out what it can. */
export const SHORT = 480;
export const FORM_WIDTH = 480;
export const COLUMN_WIDTH = 720;
export const PAGE_WIDTH = 1120;
