import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Files whose names carry a hash of their content. */
const HASHED = /^(_expo|assets)\//;

/** Serves the web build under /app, if there is one. Every screen's address gets the one page. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  const root = resolve(settings.WEB_DIR);
  if (!existsSync(resolve(root, 'index.html'))) return;

  const policy = [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${settings.MAP_TILE_ORIGINS.join(' ')}`,
    "connect-src 'self' data: blob:",
    "frame-ancestors 'none'",
  ].join('; ');
  const hidden = { schema: { hide: true } };

  await app.register(staticFiles, { root, serve: false, preCompressed: true });
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params: { '*': path } }, reply) => {
    reply.header('content-security-policy', policy);
    if (HASHED.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
