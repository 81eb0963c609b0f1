import { readFile, stat } from 'node:fs/promises';
import type { Stats } from 'node:fs';
import { extname, join } from 'node:path';
import { negotiate } from '@fastify/accept-negotiator';
import send from '@fastify/send';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { FILE_HEADERS } from '../http/security';
import {
  COMPRESSED_FOLDER,
  compressedName,
  ENCODINGS,
  hashOf,
  isCompressible,
  type Encoding,
} from './compressed';

export interface Folders {
  catalogDir: string;
  webDir: string;
}

interface FoundFile {
  root: string;
  path: string;
  hash: string;
}

const CATALOG_PATH = /^(catalog\.json$|catalog-version\.json$|photos\/)/;
const NEVER_AN_APP_ROUTE = /^(api|assets|bundled|photos|_expo)(\/|$)/;
/** Parent folders, hidden files, and what Windows or the file system would read differently. */
const UNSAFE_PATH = /(^|\/)\.|[\\\0:]/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$|^workbox-[0-9a-f]{8}\.js$/;

const FOR_GOOD = 'public, max-age=31536000, immutable';

async function statFile(path: string): Promise<Stats | null> {
  const stats = await stat(path).catch(() => null);
  return stats?.isFile() ? stats : null;
}

async function sendFile(
  reply: FastifyReply,
  file: FoundFile,
  caching: string,
): Promise<FastifyReply> {
  const { request } = reply;
  // From the content, so that it agrees between instances and survives a reinstall.
  const etag = `"${file.hash}"`;
  const compressible = isCompressible(file.path);
  reply.headers({ ...FILE_HEADERS, etag: `W/${etag}`, 'cache-control': caching });
  if (compressible) reply.header('vary', 'accept-encoding');
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  const accepted = compressible && !request.headers.range && request.headers['accept-encoding'];
  const encoding = accepted && negotiate(accepted, Object.keys(ENCODINGS) as Encoding[]);
  const copy = encoding && `${COMPRESSED_FOLDER}/${compressedName(file.hash, encoding)}`;
  const useCopy = copy && (await statFile(join(file.root, copy)));

  const result = await send(request.raw, encodeURI(useCopy ? copy : file.path), {
    root: file.root,
    dotfiles: 'allow',
    cacheControl: false,
    etag: false,
    lastModified: false,
  });
  reply.code(result.statusCode).headers(result.headers);
  if (result.type !== 'file') return reply.header('cache-control', 'no-store').send(result.stream);
  if (useCopy) reply.header('content-encoding', encoding);
  return reply.type(contentTypeOf(file.path)).send(result.stream);
}

function contentTypeOf(path: string): string {
  const type = send.mime.getType(path) ?? 'application/octet-stream';
  return /^text\/|javascript|json/.test(type) ? `${type}; charset=utf-8` : type;
}

/** The catalogue, the photos and the web app. Files may be rebuilt while the server runs. */
export function serveFiles(app: FastifyInstance, { catalogDir, webDir }: Folders): void {
  const hashes = new Map<number, { version: string; hash: string }>();

  async function find(root: string, path: string): Promise<FoundFile | null> {
    const stats = await statFile(join(root, path));
    if (!stats) return null;
    const version = `${stats.size} ${stats.ctimeMs} ${path}`;
    let known = hashes.get(stats.ino);
    if (known?.version !== version) {
      known = { version, hash: hashOf(await readFile(join(root, path))) };
      hashes.set(stats.ino, known);
    }
    return { root, path, hash: known.hash };
  }

  app.get<{ Params: { '*': string }; Querystring: { v?: string } }>(
    '/*',
    { schema: { hide: true } },
    async (request, reply) => {
      const path = request.params['*'];
      if (UNSAFE_PATH.test(path)) return reply.callNotFound();

      const file = await find(CATALOG_PATH.test(path) ? catalogDir : webDir, path);
      if (file) {
        const isVersioned = path.startsWith('photos/') ? request.query.v : HASHED_NAME.test(path);
        return sendFile(reply, file, isVersioned ? FOR_GOOD : 'no-cache');
      }

      const isAppRoute = extname(path) === '' && !NEVER_AN_APP_ROUTE.test(path);
      const page = isAppRoute && (await find(webDir, 'index.html'));
      return page ? sendFile(reply, page, 'no-cache') : reply.callNotFound();
    },
  );
}
