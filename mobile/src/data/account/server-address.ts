const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?((?:\/[\w.~%-]+)*)\/*$/i;

/** Takes an address as a person types it, and gives the one form under which records are owned. */
export function parseServerAddress(typed: string): string {
  const match = ADDRESS.exec(typed.trim());
  if (!match) throw new Error('Enter the address of a server, such as https://keto.example.com.');
  const [, scheme = 'https://', host = '', port = '', path = ''] = match;
  return `${scheme}${host}${port}`.toLowerCase() + path;
}
