import { z } from 'zod';

const list = z
  .string()
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  )
  .default([]);

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:5432/database'),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  WEB_DIR: z.string().default('mobile/dist'),
  TRUSTED_PROXIES: list.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  CORS_ORIGINS: list,
  MAP_TILE_ORIGINS: list,
  ADDRESS_LIMITS: z.stringbool().default(true),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.output<typeof schema>;

/** Something that the operator can put right, and that needs no stack trace. */
export class OperatorError extends Error {}

function read<T>(shape: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const result = shape.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  throw new OperatorError(
    [
      'Check these settings:',
      ...result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`),
    ].join('\n'),
  );
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings => read(schema, env);

export const readDatabaseUrl = (env: NodeJS.ProcessEnv): string =>
  read(schema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
