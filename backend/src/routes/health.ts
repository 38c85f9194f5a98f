import { z } from 'zod';
import { assertDatabaseMigrated } from '../database/migrator';
import { describeRefusals } from '../http/openApi';
import type { RoutePlugin } from './routePlugin';

export const healthRoutes: RoutePlugin = async (app, { database }) => {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        summary: 'Check that this replica can serve requests',
        tags: ['Operations'],
        response: {
          200: z
            .object({ status: z.literal('ok') })
            .describe('The database is reachable and migrated.'),
          ...describeRefusals(),
        },
      },
    },
    async () => {
      await assertDatabaseMigrated(database);
      return { status: 'ok' as const };
    },
  );
};
