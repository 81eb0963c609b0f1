export interface Cursor {
  /** The device has every write up to here. */
  position: number;
  /** Tombstones purged up to here were gone before the device began, so it has missed none. */
  purged: number;
  /** The account's latest write when the cursor was made. A server that never had it was restored. */
  head: number;
  epoch: string;
}

export const CURSOR_PATTERN = /^(\d{1,9}\.){3}[\w-]{0,32}$/;

export const START: Cursor = { position: 0, purged: 0, head: 0, epoch: '' };

export function formatCursor({ position, purged, head, epoch }: Cursor): string {
  return `${position}.${purged}.${head}.${epoch}`;
}

/** `text` must match `CURSOR_PATTERN`. */
export function parseCursor(text: string): Cursor {
  const [position, purged, head, epoch = ''] = text.split('.');
  return { position: Number(position), purged: Number(purged), head: Number(head), epoch };
}
