import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isoTime, versionOf, type SyncRecord } from '../records/record';
import { merge } from './merge';

function note(text: string | null, time: number): SyncRecord {
  return {
    key: 'note:r-1',
    value: text === null ? null : { text },
    createdAt: isoTime(0),
    updatedAt: isoTime(time),
  };
}

// Few texts and times, so that ties are common.
const anyNote = fc
  .tuple(fc.constantFrom('salt', 'lime', 'é', null), fc.nat(2))
  .map(([text, time]) => note(text, time));

describe('merge', () => {
  it('picks the same winner in any order', () => {
    const settle = (notes: SyncRecord[]) =>
      notes.reduce((ours, theirs) => merge(ours, theirs).winner);
    fc.assert(
      fc.property(fc.array(anyNote, { minLength: 1 }), (notes) => {
        expect(settle(notes)).toEqual(settle([...notes].reverse()));
        expect(notes.every(({ updatedAt }) => updatedAt <= settle(notes).updatedAt)).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it('keeps every text of two unrelated edits, and keeps it alike on both sides', () => {
    fc.assert(
      fc.property(anyNote, anyNote, (a, b) => {
        const { winner, earlier } = merge(a, b);
        for (const { value } of [a, b])
          if (value) expect([winner.value, earlier?.value]).toContainEqual(value);
        expect(merge(b, a).earlier).toEqual(earlier);
      }),
      { seed: 1 },
    );
  });

  it('keeps nothing that the winner meant to replace, or that says the same', () => {
    const first = note('salt', 1);
    expect(merge(first, { ...note('lime', 2), replaces: [versionOf(first)] }).earlier).toBeNull();
    expect(merge(first, note('salt', 2)).earlier).toBeNull();
  });

  it('keeps no earlier versions of other kinds', () => {
    const [a, b] = [note('salt', 1), note('lime', 2)].map((record) => ({
      ...record,
      key: 'item:1',
    }));
    expect(merge(a, b!)).toEqual({ winner: b, earlier: null });
  });
});
