import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  CHARACTERISTIC_UUIDS,
  encodeChunk,
  getKeyId,
  getRequestSigningInput,
  SERVICE_UUID,
  signAccessGrant,
} from '@wegbaken/contracts/controller';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { REASON_CODES } from '../../../src/shared/services/controller/reasonCodes';
import { prepareUpload } from '../../../src/shared/services/controller/uploadPayload';
import { connectClient } from '../../shared/services/controller/support/testLink';
import { STOP } from '../../support/commands';
import { BYTE_VECTORS } from './byteVectors';

const NONCE = hexToBytes('000102030405060708090a0b0c0d0e0f');
const BACKEND_PRIVATE_KEY = new Uint8Array(32).fill(1);
const PHONE_PRIVATE_KEY = new Uint8Array(32).fill(2);
const CORNER_PIXELS_CONTENT = {
  id: 'corners',
  name: 'Corners',
  width: 48,
  height: 48,
  frames: [{ index: 0, durationMs: 1000, pixels: `g${'A'.repeat(382)}B` }],
};
const EXPECTED_KEY_ID = '34750f98bd59fcfc';

const protocolDocument = readFileSync(
  join(__dirname, '../../../docs/protocol.md'),
  'utf8',
);

function getVectorBytes(name) {
  return hexToBytes(BYTE_VECTORS[name].join(''));
}

function parseDocumentedVectors() {
  const blocks = [...protocolDocument.matchAll(/```text (\w+)\n([^`]+)\n```/g)];
  return Object.fromEntries(
    blocks.map(([, name, lines]) => [name, lines.split('\n')]),
  );
}

function connectWithVectorKeys() {
  const [controller] = createFakeControllers({
    trustedPublicKeys: [getVectorBytes('backendPublicKey')],
    createNonce: () => NONCE,
  });
  return connectClient({
    controller,
    mtu: 23,
    credentials: {
      signedGrant: getVectorBytes('signedGrant'),
      privateKey: PHONE_PRIVATE_KEY,
    },
  });
}

it('documents exactly the tested vectors', () => {
  expect(parseDocumentedVectors()).toEqual(BYTE_VECTORS);
});

it.each([
  SERVICE_UUID,
  ...Object.values(CHARACTERISTIC_UUIDS),
  ...REASON_CODES,
])('documents %s', constant => {
  expect(protocolDocument).toContain(`\`${constant}\``);
});

it('derives the key id from the public key', () => {
  expect(getKeyId(getVectorBytes('backendPublicKey'))).toBe(EXPECTED_KEY_ID);
});

it('signs a grant that expires after 7 days', () => {
  const claims = {
    userId: 'u1',
    isAdmin: true,
    publicKey: ed25519.getPublicKey(PHONE_PRIVATE_KEY),
    issuedAtMs: 1_800_000_000_000,
  };

  expect(signAccessGrant(claims, BACKEND_PRIVATE_KEY)).toEqual({
    signedGrant: getVectorBytes('signedGrant'),
    expiresAtMs: 1_800_604_800_000,
  });
});

it('signs the label, serial number, nonce and request', () => {
  const signingInput = getRequestSigningInput(
    { serialNumber: 'WB-0014', nonce: NONCE },
    hexToBytes('08033801'),
  );

  expect(signingInput).toEqual(getVectorBytes('stopSigningInput'));
});

it('exchanges the documented packets for a connection and a Stop', async () => {
  const { client, packets } = await connectWithVectorKeys();

  await client.sendCommand(STOP);

  expect(packets.map(({ bytes }) => bytesToHex(bytes))).toEqual([
    ...BYTE_VECTORS.handshakeRequest,
    ...BYTE_VECTORS.handshakeResponse,
    ...BYTE_VECTORS.authorizeRequest,
    ...BYTE_VECTORS.authorizeResponse,
    ...BYTE_VECTORS.stopRequest,
    ...BYTE_VECTORS.stopResponse,
  ]);
});

it('hashes the raw payload', () => {
  expect(prepareUpload(CORNER_PIXELS_CONTENT).contentHash).toBe(
    BYTE_VECTORS.payloadHash[0],
  );
});

it.each([
  [0, BYTE_VECTORS.firstChunks[0]],
  [17, BYTE_VECTORS.firstChunks[1]],
])('encodes the chunk at offset %i', (offset, expectedHex) => {
  const data = prepareUpload(CORNER_PIXELS_CONTENT).rawPayload.subarray(
    offset,
    offset + 17,
  );

  expect(bytesToHex(encodeChunk({ uploadId: 4, offset, data }))).toBe(
    expectedHex,
  );
});

it('advertises the plate as manufacturer data', () => {
  const [controller] = createFakeControllers();

  expect(controller.getAdvertisement().manufacturerData).toEqual(
    getVectorBytes('manufacturerData'),
  );
});
