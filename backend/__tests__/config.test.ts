import { randomBytes } from 'node:crypto';
import { readServerConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/wegbaken',
  GRANT_SIGNING_KEY: randomBytes(32).toString('base64'),
};

function readConfigWith(variables) {
  return readServerConfig({ ...REQUIRED_VARIABLES, ...variables });
}

it('listens on loopback and trusts no proxy by default', () => {
  expect(readConfigWith({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUSTED_PROXIES: [],
  });
});

it('names every missing variable', () => {
  expect(() => readServerConfig({})).toThrow(
    /^DATABASE_URL is not set: .*\nGRANT_SIGNING_KEY is not set: .*$/,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/wegbaken'],
  ['DATABASE_URL', 'localhost:5432'],
  ['GRANT_SIGNING_KEY', 'c2hvcnQ='],
  ['HOST', 'http://localhost'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: it must be .*$`),
  );
});

it('omits an invalid value from the error', () => {
  expect(() => readConfigWith({ GRANT_SIGNING_KEY: 'truncated' })).toThrow(
    new Error(
      'GRANT_SIGNING_KEY is invalid: it must be the last line that the create-signing-key command prints',
    ),
  );
});

it.each([
  ['PORT', '', 8080],
  ['PORT', ' 9000\r', 9000],
  ['HOST', '0.0.0.0', '0.0.0.0'],
  ['HOST', '::', '::'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1,', ['10.0.0.0/8', '::1']],
  [
    'DATABASE_URL',
    'postgresql:///wegbaken?host=/run/postgresql',
    'postgresql:///wegbaken?host=/run/postgresql',
  ],
])('reads %s=%j as %j', (name, value, expectedValue) => {
  expect(readConfigWith({ [name]: value })[name]).toEqual(expectedValue);
});
