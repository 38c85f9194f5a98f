import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { recordIncidentReport } from '../src/services/incidentReports';
import {
  runConcurrently,
  runSequentially,
  waitUntil,
} from './support/concurrency';
import { sendRequest } from './support/sendRequest';
import { startTestBackend } from './support/testBackend';
import {
  createReport,
  INSPECTOR_ACCOUNT,
  signInUser,
} from './support/testUsers';

let backend;
let inspector;
let cursor;

beforeAll(async () => {
  backend = await startTestBackend();
  inspector = await signInUser(backend.client, INSPECTOR_ACCOUNT);
  await inspector.putReport('WB-first');
});
afterAll(() => backend.stop());
beforeEach(async () => {
  cursor = (await backend.readFeed()).nextCursor;
});

function getControllerIds(page) {
  return page.changes.map(change => change.controllerId);
}

async function pollChangeIds(expectedCount) {
  const changeIds = [];
  let readerCursor = cursor;
  await waitUntil(async () => {
    const page = await backend.readFeed(readerCursor);
    changeIds.push(...page.changes.map(change => change.changeId));
    readerCursor = page.nextCursor;
    return changeIds.length >= expectedCount;
  });
  return changeIds;
}

it.each(['', 'cursor=&limit='])(
  'starts at the first change for query "%s"',
  async query => {
    const { body } = await backend.getFeedPage(query);

    expect(body.changes[0].controllerId).toBe('WB-first');
  },
);

it('pages in order of arrival', async () => {
  await runSequentially(3, index => inspector.putReport(`WB-${index}`));

  const { body: firstPage } = await backend.getFeedPage(
    `cursor=${cursor}&limit=2`,
  );
  const secondPage = await backend.readFeed(firstPage.nextCursor);

  expect([firstPage, secondPage].map(getControllerIds)).toEqual([
    ['WB-0', 'WB-1'],
    ['WB-2'],
  ]);
});

it('keeps the cursor when there is no new change', async () => {
  expect(await backend.readFeed(cursor)).toEqual({
    changes: [],
    nextCursor: cursor,
  });
});

it('delivers a change that commits after a later one was read', async () => {
  const firstPage = await backend.withDatabase(database =>
    database.transaction().execute(async transaction => {
      await recordIncidentReport(
        transaction,
        'WB-slow',
        createReport(inspector.userId),
      );
      await inspector.putReport('WB-fast');
      return backend.readFeed(cursor);
    }),
  );

  const secondPage = await backend.readFeed(firstPage.nextCursor);

  expect([firstPage, secondPage].map(getControllerIds)).toEqual([
    ['WB-fast'],
    ['WB-slow'],
  ]);
});

it('gives two readers every change once, in one order, during concurrent writes', async () => {
  const [outcomes, firstReaderIds, secondReaderIds] = await Promise.all([
    runConcurrently(12, writerIndex =>
      runSequentially(25, () => inspector.putReport(`WB-${writerIndex}`)),
    ),
    pollChangeIds(300),
    pollChangeIds(300),
  ]);

  const acknowledgedIds = outcomes.flat().map(({ body }) => body.changeId);
  expect(firstReaderIds.toSorted()).toEqual(acknowledgedIds.toSorted());
  expect(secondReaderIds).toEqual(firstReaderIds);
});

it.each([
  ['text', 'abc'],
  ['a negative number', '-1'],
  ['NUL', '1%00'],
  ['a position past the end', `999999.${randomUUID()}`],
  ['a position that overflows', `${'9'.repeat(19)}.${randomUUID()}`],
  ['an entry that a restore replaced', `1.${randomUUID()}`],
])('refuses %s as a cursor', async (_name, invalidCursor) => {
  expect(await backend.getFeedPage(`cursor=${invalidCursor}`)).toMatchObject({
    status: 400,
    body: { reasonCode: 'INVALID_CURSOR' },
  });
});

it.each(['0', '1001', '1.5', 'ten'])('refuses limit=%s', async limit => {
  const { body } = await backend.getFeedPage(`limit=${limit}`);

  expect(body).toEqual({
    reasonCode: 'INVALID_REQUEST',
    message: expect.stringContaining('limit'),
  });
});

it('refuses an idToken as an API key', async () => {
  const response = await sendRequest(backend.url, 'GET /api/changes', {
    token: inspector.idToken,
  });

  expect(response.status).toBe(401);
});

it('refuses an API key as an idToken', async () => {
  expect(
    await backend.client.getController(backend.apiKey, 'WB-first'),
  ).toEqual({ result: 'unauthenticated' });
});

it.each([
  'update changes set is_superseded = true',
  'delete from changes',
  'truncate changes',
  'truncate users cascade',
  'update feed_entries set change_row_id = 1',
  'delete from feed_entries',
])('has the database reject "%s"', async statement => {
  await expect(
    backend.withDatabase(database => sql.raw(statement).execute(database)),
  ).rejects.toThrow('append-only');
});
