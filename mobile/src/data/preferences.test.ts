import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { loadPreferences } from './preferences';
import { openNodeDatabase } from './testing/node-database';

const DAY_MS = 24 * 60 * 60 * 1000;

async function open() {
  const database = await openNodeDatabase();
  const restart = (now = 0) => loadPreferences(database, now);
  return { database, restart, preferences: await restart() };
}

test('a change shows at once and outlasts a restart, and the rest keep their defaults', async () => {
  const { preferences, restart } = await open();
  const listener = vi.fn();
  preferences.subscribe(listener);
  const storing = preferences.set('recentSearches', ['jalapeño', "shepherd's"]);
  expect(preferences.get('recentSearches')).toEqual(['jalapeño', "shepherd's"]);
  expect(listener).toHaveBeenCalledTimes(1);

  await storing;
  const later = await restart();
  expect(later.get('recentSearches')).toEqual(['jalapeño', "shepherd's"]);
  expect(later.get('shakeEnabled')).toBe(true);
  expect(later.get('disclaimerAcceptedAt')).toBeNull();
});

test('keystrokes that outrun the disk share a write, and the last one is stored', async () => {
  const { database, preferences, restart } = await open();
  const write = vi.spyOn(database, 'write');
  const type = (text: string) => preferences.set('noteDrafts', { r: { text, basedOn: '' } });
  const burst = ['l', 'li', 'lim'].map(type);
  expect(write).toHaveBeenCalledTimes(1);
  await setImmediate();
  await Promise.all([...burst, type('lime')]);
  expect((await restart()).get('noteDrafts').r?.text).toBe('lime');
});

test('a failed write is reported, keeps the value in use, and does not block the next', async () => {
  const { database, preferences, restart } = await open();
  await database.write(({ script }) => script('alter table preferences rename to elsewhere'));
  await expect(preferences.set('units', 'us')).rejects.toThrow('no such table');
  expect(preferences.get('units')).toBe('us');

  await database.write(({ script }) => script('alter table elsewhere rename to preferences'));
  await preferences.set('units', 'metric');
  expect((await restart()).get('units')).toBe('metric');
});

test('cooking progress is forgotten after five days, but a draft never is', async () => {
  const { preferences, restart } = await open();
  const progress = { servings: 2, ticked: [0], step: 1 };
  await preferences.set('cooking', {
    old: { ...progress, touchedAt: 0 },
    fresh: { ...progress, touchedAt: 1 },
  });
  await preferences.set('noteDrafts', { old: { text: 'lime', basedOn: '' } });
  const later = await restart(5 * DAY_MS);
  expect(Object.keys(later.get('cooking'))).toEqual(['fresh']);
  expect(later.get('noteDrafts').old?.text).toBe('lime');
});
