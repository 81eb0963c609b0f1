export interface BitmapProps {
  /** Without it, the ThumbHash's blur shows. */
  uri: string | undefined;
  thumbhash: string;
  /** Empty for decoration. */
  label: string;
}
