import fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { PoolConfig } from 'pg';
import type { ServerConfig } from './config';
import { createDatabase } from './database/createDatabase';
import { assertDatabaseMigrated } from './database/migrator';
import { createPool } from './database/pool';
import { handleError } from './http/handleError';
import { registerJsonBodyParser } from './http/jsonBody';
import { LOG_SERIALIZERS } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { accessGrantRoutes } from './routes/accessGrants';
import { changeRoutes } from './routes/changes';
import { controllerRoutes } from './routes/controllers';
import { healthRoutes } from './routes/health';
import { sessionRoutes } from './routes/sessions';
import { createSignInLimiter } from './services/signInLimiter';
import { RefusalError } from './utils/refusalError';

const ROUTE_PLUGINS = [
  sessionRoutes,
  accessGrantRoutes,
  controllerRoutes,
  changeRoutes,
  healthRoutes,
];

const REQUEST_TIMEOUT_MS = 30_000;

// In ms. A database that hangs must give a 503 within the app's 5 s timeout.
const POOL_TIMEOUTS: PoolConfig = {
  connectionTimeoutMillis: 2_000,
  statement_timeout: 2_000,
  query_timeout: 2_500,
  // Frees the locks of a replica that stalls in a transaction.
  idle_in_transaction_session_timeout: 5_000,
};

function createHttpServer(config: ServerConfig): FastifyInstance {
  const app = fastify({
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    trustProxy: config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.decorateRequest('session');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw new RefusalError('NOT_FOUND', `No ${method} route matches this path`);
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    if (!app.server.listening) {
      // A keep-alive connection would delay the shutdown until it times out.
      reply.header('Connection', 'close');
    }
  });
  registerJsonBodyParser(app);
  registerOpenApi(app);
  return app;
}

/** Creates a replica that is ready to listen. Closing it also ends its database connections. */
export function createApp(config: ServerConfig): FastifyInstance {
  const app = createHttpServer(config);
  const pool = createPool(
    config.DATABASE_URL,
    error => app.log.warn({ err: error }, 'database connection lost'),
    POOL_TIMEOUTS,
  );
  const database = createDatabase(pool);
  const signInLimiter = createSignInLimiter(pool);

  for (const routePlugin of ROUTE_PLUGINS) {
    app.register(routePlugin, {
      prefix: '/api',
      database,
      signInLimiter,
      grantSigningKey: config.GRANT_SIGNING_KEY,
    });
  }
  // A replica that starts during an outage keeps running, and recovers with the database.
  app.addHook('onReady', () =>
    assertDatabaseMigrated(database).catch(error =>
      app.log.error(
        { err: error },
        'the database at DATABASE_URL is not ready',
      ),
    ),
  );
  app.addHook('onClose', () => pool.end());
  return app;
}
