import swagger from '@fastify/swagger';
import {
  type ApiReasonCode,
  HTTP_STATUS_BY_REASON_CODE,
  refusalSchema,
} from '@wegbaken/contracts/api';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

export const SESSION_SECURITY = [{ idToken: [] }];
export const API_KEY_SECURITY = [{ apiKey: [] }];

/** Returns a route's refusal schemas by HTTP status, each described by its reason codes. */
export function describeRefusals(...routeReasonCodes: ApiReasonCode[]): object {
  const reasonCodesByStatus = new Map<number, ApiReasonCode[]>();
  for (const reasonCode of [...routeReasonCodes, 'UNAVAILABLE' as const]) {
    const status = HTTP_STATUS_BY_REASON_CODE[reasonCode];
    reasonCodesByStatus.set(status, [
      ...(reasonCodesByStatus.get(status) ?? []),
      reasonCode,
    ]);
  }
  return Object.fromEntries(
    [...reasonCodesByStatus].map(([status, reasonCodes]) => [
      status,
      refusalSchema.describe(`Refused with ${reasonCodes.join(' or ')}.`),
    ]),
  );
}

/**
 * A `JSON.stringify` replacer. It omits zod's long patterns for standard formats,
 * and `additionalProperties: false`, because an upgrade may add response fields.
 */
function omitGeneratedKeywords(
  this: object,
  key: string,
  value: unknown,
): unknown {
  const isFormatPattern = key === 'pattern' && 'format' in this;
  return isFormatPattern || key === 'additionalProperties' ? undefined : value;
}

export function registerOpenApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Wegbaken API',
        description:
          'Signs road inspectors in, records incident status and plate changes, and publishes them to the road incident information system.',
        version,
      },
      components: {
        securitySchemes: {
          idToken: {
            type: 'http',
            scheme: 'bearer',
            description: 'The `idToken` from POST /api/sessions.',
          },
          apiKey: {
            type: 'http',
            scheme: 'bearer',
            description: 'A key from the `create-api-key` command.',
          },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', (_request, reply) =>
    reply
      .type('application/json')
      .send(JSON.stringify(app.swagger(), omitGeneratedKeywords, 2)),
  );
}
