import { changeFeedResponseSchema } from '@wegbaken/contracts/api';
import { z } from 'zod';
import { requireApiKey } from '../http/authentication';
import { API_KEY_SECURITY, describeRefusals } from '../http/openApi';
import { readChangeFeed, START_CURSOR } from '../services/changeFeed';
import type { RoutePlugin } from './routePlugin';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

const feedQuerySchema = z.object({
  cursor: z
    .string()
    .optional()
    .describe('The last `nextCursor`. Omit it to read from the start.'),
  limit: z
    .preprocess(
      limit => limit || undefined,
      z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
    )
    .optional()
    .describe(
      `The maximum number of changes; ${DEFAULT_PAGE_SIZE} by default.`,
    ),
});

export const changeRoutes: RoutePlugin = async (app, { database }) => {
  app.get(
    '/changes',
    {
      onRequest: requireApiKey(database),
      schema: {
        operationId: 'getChanges',
        summary: 'Read the change feed',
        description:
          'A reader that follows `nextCursor` receives every change once.',
        tags: ['Change feed'],
        security: API_KEY_SECURITY,
        querystring: feedQuerySchema,
        response: {
          200: changeFeedResponseSchema.describe(
            'The changes after `cursor`; none if the reader is up to date.',
          ),
          ...describeRefusals(
            'INVALID_REQUEST',
            'INVALID_CURSOR',
            'UNAUTHENTICATED',
          ),
        },
      },
    },
    ({ query }) =>
      readChangeFeed(
        database,
        query.cursor || START_CURSOR,
        query.limit ?? DEFAULT_PAGE_SIZE,
      ),
  );
};
