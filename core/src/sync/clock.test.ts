import { expect, it } from 'vitest';
import { measureOffset } from './clock';

it('takes the middle of the round trip when the known offset cannot be right', () => {
  expect(measureOffset(0, { sentAt: 1000, serverTime: 61_050, receivedAt: 1100 })).toBe(60_000);
});

it('is not thrown by a reply that waited while the app was suspended', () => {
  expect(measureOffset(20, { sentAt: 1000, serverTime: 1050, receivedAt: 3_600_000 })).toBe(20);
});
