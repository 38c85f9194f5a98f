import { Encoding } from '@wegbaken/contracts/controller';
import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { createDevCredentials } from '../../../dev/controller/devCredentials';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { encodeUploadPayload } from '../../../src/shared/services/controller/uploadPayload';
import { SOLID_CONTENT } from '../../shared/services/controller/support/fixtures';
import {
  createShowContent,
  openAuthorizedConnection,
} from './support/rawConnection';

const PAYLOAD = encodeUploadPayload(SOLID_CONTENT.frames);

function openAdminConnection(controller = createFakeControllers()[0]) {
  return openAuthorizedConnection(
    controller,
    createDevCredentials({ isAdmin: true }),
  );
}

it.each([
  ['an unknown request type', undefined],
  ['an unspecified mast action', { $case: 'moveMast', value: 0 }],
  [
    'an unknown arrow',
    { $case: 'setSignals', value: { amber: true, arrow: 3 } },
  ],
  ['an unknown incident status', { $case: 'setIncidentStatus', value: 4 }],
  ['a lower-case plate', { $case: 'setPlate', value: 'ab-12-cd' }],
  ['an unknown encoding', createShowContent(PAYLOAD, { encoding: 2 })],
  ['an empty upload', createShowContent(PAYLOAD, { length: 0 })],
  [
    'an upload without content',
    createShowContent(PAYLOAD, { content: undefined }),
  ],
])('refuses %s as INVALID_REQUEST', (_, body) => {
  expect(openAdminConnection().sendRequest(body)).toBe('INVALID_REQUEST');
});

it('refuses an upload above 60 frames before any chunk', () => {
  expect(
    openAdminConnection().sendRequest(
      createShowContent(PAYLOAD, { length: 17_521 }),
    ),
  ).toBe('SIZE_MISMATCH');
});

it.each([
  ['frames of another size', 'SIZE_MISMATCH', new Uint8Array(260)],
  ['a frame duration of 0', 'INVALID_CONTENT', new Uint8Array(292)],
  [
    'a stream that inflates beyond 60 frames',
    'INVALID_CONTENT',
    new Uint8Array(292 * 61),
  ],
])('refuses %s as %s', (_, expectedResult, rawPayload) => {
  const connection = openAdminConnection();
  const payload = deflateSync(rawPayload);
  connection.sendRequest(
    createShowContent(rawPayload, {
      encoding: Encoding.DEFLATE,
      length: payload.length,
    }),
  );

  expect(connection.sendChunk(payload)).toBe(expectedResult);
});

it.each([
  ['of another upload', { uploadId: 9 }],
  ['that ends beyond the announced length', { offset: 1 }],
])('ignores a chunk %s', (_, header) => {
  const connection = openAdminConnection();
  connection.sendRequest(createShowContent(PAYLOAD));

  expect(connection.sendChunk(PAYLOAD, header)).toBe('no response');
});

it("ignores a chunk for another connection's upload", () => {
  const [controller] = createFakeControllers();
  openAdminConnection(controller).sendRequest(createShowContent(PAYLOAD));

  openAdminConnection(controller).sendChunk(PAYLOAD, { uploadId: 3 });

  expect(controller.getState().content).toBeNull();
});

it('runs nothing for arbitrary messages', () => {
  const [controller] = createFakeControllers();
  const connection = openAdminConnection(controller);
  const property = fc.property(
    fc.uint8Array({ maxLength: 40 }),
    fc.uint8Array({ minLength: 64, maxLength: 64 }),
    (bytes, signature) => {
      connection.writeMessage(bytes);
      connection.sendEnvelope({
        request: Uint8Array.of(0x08, 0x09, 0x38, ...bytes),
        signature,
      });

      expect(controller.executedCommands).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});
