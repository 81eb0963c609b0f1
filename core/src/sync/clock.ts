/** When a request left and its reply arrived by the device's clock, and the server's time between. */
export interface ClockReading {
  sentAt: number;
  serverTime: number;
  receivedAt: number;
}

/** The server's clock minus the device's. A slow reply proves little, so it keeps what still fits. */
export function measureOffset(
  known: number,
  { sentAt, serverTime, receivedAt }: ClockReading,
): number {
  const least = serverTime - receivedAt;
  const most = serverTime - sentAt;
  return known >= least && known <= most ? known : Math.round((least + most) / 2);
}
