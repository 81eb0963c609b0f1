import { splitKey, versionOf, type SyncRecord } from './record';

export function isNote(key: string): boolean {
  return key.startsWith('note:');
}

/** The text of a note or of an earlier version; null for tombstones and other kinds. */
export function textOf({ key, value }: SyncRecord): string | null {
  if (!isNote(key) && !key.startsWith('earlier:')) return null;
  return value !== null && 'text' in value && typeof value.text === 'string' ? value.text : null;
}

/**
 * A note's text as a record of its own, `earlier:<recipe id>/<version>`. It depends on the note
 * alone, so a conflict that both a device and the server notice gives one record.
 */
export function asEarlierVersion(note: SyncRecord): SyncRecord {
  return {
    key: `earlier:${splitKey(note.key).id}/${versionOf(note)}`,
    value: note.value,
    createdAt: note.updatedAt,
    updatedAt: note.updatedAt,
  };
}

export function recipeIdOfEarlierVersion(id: string): string {
  return id.slice(0, id.lastIndexOf('/'));
}
