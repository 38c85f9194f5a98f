import { sendRequest } from './support/sendRequest';
import { startTestBackend } from './support/testBackend';
import { ADMIN_ACCOUNT, createReport, signInUser } from './support/testUsers';

const SIGN_IN_ROUTE = 'POST /api/sessions';
const GRANT_ROUTE = 'POST /api/access-grants';
const REPORT_ROUTE = 'PUT /api/controllers/WB-1/incident-status';
const PLATE_ROUTE = 'PUT /api/controllers/WB-1/plate';

let backend;
let admin;

beforeAll(async () => {
  backend = await startTestBackend();
  admin = await signInUser(backend.client, ADMIN_ACCOUNT);
});
afterAll(() => backend.stop());

function sendAsAdmin(route, options) {
  return sendRequest(backend.url, route, { token: admin.idToken, ...options });
}

/** Valid for every route, because a route ignores unknown fields. */
function createValidBody() {
  return {
    ...ADMIN_ACCOUNT,
    ...createReport(admin.userId),
    linkedPlate: 'AB-12-CD',
    publicKey: Buffer.alloc(32).toString('base64'),
  };
}

describe.each([
  ['NUL', value => `${value}\0`],
  ['a lone surrogate', value => `${value}\uD800`],
  ['a number', () => 1],
  ['an array', value => [value]],
  ['no value', () => undefined],
])('a field with %s', (_name, corruptValue) => {
  it.each([
    ['email', SIGN_IN_ROUTE],
    ['password', SIGN_IN_ROUTE],
    ['publicKey', GRANT_ROUTE],
    ['changeId', REPORT_ROUTE],
    ['userId', REPORT_ROUTE],
    ['incidentStatus', REPORT_ROUTE],
    ['changedAt', REPORT_ROUTE],
    ['sentAt', REPORT_ROUTE],
    ['linkedPlate', PLATE_ROUTE],
  ])('is refused by name and not stored: %s', async (field, route) => {
    const body = createValidBody();

    const response = await sendAsAdmin(route, {
      json: { ...body, [field]: corruptValue(body[field]) },
    });

    expect(response).toMatchObject({
      status: 400,
      body: {
        reasonCode: 'INVALID_REQUEST',
        message: expect.stringContaining(field),
      },
    });
    expect(await backend.getChanges()).toEqual([]);
  });
});

it.each([
  ['malformed JSON', '{"changeId":', 400, 'INVALID_REQUEST'],
  ['invalid UTF-8', Buffer.from([0x22, 0xff, 0x22]), 400, 'INVALID_REQUEST'],
  ['no content', '', 400, 'INVALID_REQUEST'],
  ['null', 'null', 400, 'INVALID_REQUEST'],
  ['deep nesting', '['.repeat(8000) + ']'.repeat(8000), 400, 'INVALID_REQUEST'],
  ['16,385 bytes', ' '.repeat(16_385), 413, 'PAYLOAD_TOO_LARGE'],
])('refuses a body with %s', async (_name, text, status, reasonCode) => {
  expect(await sendAsAdmin(REPORT_ROUTE, { text })).toMatchObject({
    status,
    body: { reasonCode },
  });
});

it.each([
  ['NUL', '/api/controllers/WB%00', 400, 'INVALID_REQUEST'],
  ['an invalid escape', '/api/controllers/%ED%A0%80', 400, 'INVALID_REQUEST'],
  [
    'a long controllerId',
    `/api/controllers/${'A'.repeat(500)}`,
    400,
    'INVALID_REQUEST',
  ],
  ['no route', '/api/vehicles', 404, 'NOT_FOUND'],
])('refuses a path with %s', async (_name, path, status, reasonCode) => {
  expect(await sendAsAdmin(`GET ${path}`)).toMatchObject({
    status,
    body: { reasonCode },
  });
});

it.each([
  ['POST /api/sessions/refresh', 200],
  ['DELETE /api/sessions/current', 204],
])(
  'accepts %s with a JSON content type and an empty body',
  async (route, expectedStatus) => {
    const { idToken } = await signInUser(backend.client, ADMIN_ACCOUNT);

    const response = await sendRequest(backend.url, route, {
      token: idToken,
      text: '',
    });

    expect(response.status).toBe(expectedStatus);
  },
);

it('describes every route in the OpenAPI document', async () => {
  const { body } = await sendRequest(backend.url, 'GET /api/openapi.json');

  expect(Object.keys(body.paths)).toEqual([
    '/api/sessions',
    '/api/sessions/refresh',
    '/api/sessions/current',
    '/api/access-grants',
    '/api/controllers/{controllerId}',
    '/api/controllers/{controllerId}/incident-status',
    '/api/controllers/{controllerId}/plate',
    '/api/changes',
    '/api/health',
  ]);
});
