import { expect, it } from 'vitest';
import { parseServerAddress } from './server-address';

it.each([
  [' Keto.Example.com/ ', 'https://keto.example.com'],
  ['HTTP://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://example.com/Keto/', 'https://example.com/Keto'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('reads %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

it.each(['', 'my server', 'ftp://example.com', 'https://', 'https://name:secret@example.com'])(
  'refuses "%s"',
  (typed) => {
    expect(() => parseServerAddress(typed)).toThrow('Enter the address');
  },
);
