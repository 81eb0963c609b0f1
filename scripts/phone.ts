import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { build } from './build/targets';
import { localAddress } from './local-address';
import { EXPO_ENV, Failure, fromRoot, launch, main, tool } from './run';

await main(async () => {
  const host = process.env.HOST ?? localAddress(networkInterfaces());
  if (!host) throw new Failure('This computer is on no local network. Join one, or set HOST.');
  const serverUrl = `http://${host}:${process.env.PORT ?? 3000}`;
  await build();

  console.log(`
The server (${serverUrl}) and Expo's development server are about to open to
everyone on this network, without encryption. Use a network that you trust.
Put the phone on the same network, and scan the code below with its camera or with Expo Go.
`);
  const server = launch([process.execPath, 'server/dist/main.js'], {
    env: { HOST: host },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const reach = host === '127.0.0.1' ? '--localhost' : '--lan';
  const expo = launch([...tool('expo'), 'start', reach, ...process.argv.slice(2)], {
    cwd: fromRoot('mobile'),
    env: {
      EXPO_NO_TELEMETRY: EXPO_ENV.EXPO_NO_TELEMETRY,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });

  // Either is useless without the other.
  const stopBoth = (): void => [server, expo].forEach((child) => child.kill());
  process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
  const [code] = (await Promise.race([once(server, 'exit'), once(expo, 'exit')])) as [
    number | null,
  ];
  stopBoth();
  process.exitCode = code ?? 0;
});
