import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host/database',
  }),
});

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const serverConfigSchema = databaseConfigSchema.extend({
  GRANT_SIGNING_KEY: z
    .string('must be the last line that the create-signing-key command prints')
    .regex(/^[A-Za-z0-9+/]{43}=$/)
    .transform((key): Uint8Array => Buffer.from(key, 'base64')),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(8080),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(address => address !== ''))
    .refine(
      addresses =>
        addresses.every(
          address =>
            proxyAddressSchema.safeParse(address).success &&
            !address.endsWith('/0'),
        ),
      'must be a comma-separated list of IP addresses or CIDR ranges other than /0',
    )
    .default([]),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** An error names each invalid variable but never its value, which can be a secret. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Environment,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const config = schema.safeParse(variables);
  if (config.success) {
    return config.data;
  }
  const messages = config.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${variables[name] ? 'invalid' : 'not set'}: it ${message}`;
  });
  throw new Error(messages.join('\n'));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}
