import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { LIMITS } from '@saleta/core/limits';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { replyWithError, useErrorReplies } from './middleware/errors';
import { useSchemas } from './middleware/schemas';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { availabilityRoutes } from './routes/availability';
import { bookingRoutes } from './routes/bookings';
import { chatRoutes } from './routes/chat';
import { serveDocs } from './routes/docs';
import { healthRoutes } from './routes/health';
import { hostingRoutes } from './routes/hosting';
import { searchRoutes } from './routes/search';
import { serverOf } from './routes/serve';
import { serveSocket } from './routes/socket';
import { spaceRoutes } from './routes/spaces';
import { serveWebApp } from './routes/web-app';

const ROUTES_BY_TAG = {
  Auth: authRoutes,
  Account: accountRoutes,
  Search: searchRoutes,
  Spaces: spaceRoutes,
  Availability: availabilityRoutes,
  Bookings: bookingRoutes,
  Chat: chatRoutes,
  Hosting: hostingRoutes,
  Health: healthRoutes,
};

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    // A forwarded-for header counts only when it comes from a proxy that the operator named.
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  useSchemas(app);
  useErrorReplies(app);

  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  if (settings.ADDRESS_LIMITS) await app.register(rateLimit, { max: 3000, timeWindow: 60_000 });
  await app.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5 } });
  await app.register(websocket, { options: { maxPayload: LIMITS.frameBytes } });

  await serveDocs(app);
  for (const [tag, routes] of Object.entries(ROUTES_BY_TAG))
    routes(serverOf(app, context, tag), context);
  await serveSocket(app, context);
  await serveWebApp(app, settings);
  return app;
}
