import swagger from '@fastify/swagger';
import apiReference from '@scalar/fastify-api-reference';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BINARY = { type: 'string', format: 'binary' };
const PAGE_POLICY =
  "default-src 'self'; script-src 'self' 'unsafe-inline'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'";

/** The API reference at /docs, made from the routes' schemas. Register it before the routes. */
export async function serveDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Saleta API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const { upload, download } = input.route.config?.endpoint ?? {};
      if (upload)
        Object.assign(schema, {
          consumes: ['multipart/form-data'],
          body: { type: 'object', required: ['file'], properties: { file: BINARY } },
        });
      if (download)
        Object.assign(schema.response ?? {}, {
          200: { description: 'A file', content: { [download]: { schema: BINARY } } },
        });
      return { schema, url };
    },
  });
  await app.register(apiReference, {
    routePrefix: '/docs',
    configuration: {
      pageTitle: 'Saleta API',
      withDefaultFonts: false,
      telemetry: false,
      agent: { disabled: true },
      mcp: { disabled: true },
      showDeveloperTools: 'never',
      hideClientButton: true,
    },
    hooks: {
      onRequest(_request, reply, done) {
        reply.header('content-security-policy', PAGE_POLICY);
        done();
      },
    },
  });
}
