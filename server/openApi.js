import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { PUBLIC } from './auth/guard.js';

/** Describes every route that is added after this call, from its own schemas. */
export const describeRoutes = async server => {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Streamside', version: '1' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: input => {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.isPublic ? [] : [{ token: [] }];
      return { url, schema: { ...schema, security } };
    },
  });

  server.get(
    '/openapi.json',
    {
      ...PUBLIC,
      schema: { response: { 200: z.looseObject({ openapi: z.string() }) } },
    },
    async () => server.swagger(),
  );
};
