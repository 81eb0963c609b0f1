type Interfaces = Record<string, { address: string }[] | undefined>;

/** Home routers hand out the first range; containers and VPNs tend to use the others. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|wg)/i;

/** The address at which a phone on the same network can reach this computer. Never a public one. */
export function localAddress(interfaces: Interfaces): string | undefined {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, entries = []]) => entries.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}
