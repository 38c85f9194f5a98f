import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/schema';
import type { SignInLimiter } from '../services/signInLimiter';

export type RoutePlugin = FastifyPluginAsyncZod<{
  database: Database;
  signInLimiter: SignInLimiter;
  grantSigningKey: Uint8Array;
}>;
