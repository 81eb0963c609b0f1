import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

/** What the web app needs: SQLite's wasm and worker, inline styles, and a frame to print from. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "font-src 'self' data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export const FILE_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  // The address of the password reset page holds a token.
  'referrer-policy': 'strict-origin',
  'x-frame-options': 'DENY',
};

/** For every reply. File routes replace the caching. */
export function commonHeaders(publicUrl: string | undefined): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/**
 * Refuses what a page of another origin asks a browser to send. Browsers state Sec-Fetch-Site on
 * HTTPS and localhost, and Origin everywhere. Phones state neither, and hold no cookie to abuse.
 */
export function refuseOtherOrigins(request: FastifyRequest): void {
  const { origin, 'sec-fetch-site': site } = request.headers;
  const isOwn = site
    ? site === 'same-origin'
    : !origin || origin.replace(/^https?:\/\//, '') === request.host;
  if (!isOwn) throw new ApiError(403, 'OTHER_ORIGIN', 'Requests from other sites are refused.');
}
