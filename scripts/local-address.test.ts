import { expect, test } from 'vitest';
import { localAddress } from './local-address';

test('the Wi-Fi address is preferred to those of containers and VPNs', () => {
  const address = localAddress({
    lo: [{ address: '127.0.0.1' }],
    docker0: [{ address: '192.168.49.1' }],
    office: [{ address: '10.8.0.2' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  });
  expect(address).toBe('192.168.1.20');
});

test('a public address is never chosen', () => {
  expect(
    localAddress({ eth0: [{ address: '203.0.113.7' }, { address: '172.32.0.1' }] }),
  ).toBeUndefined();
});
