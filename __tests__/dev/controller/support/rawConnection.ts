import { sha256 } from '@noble/hashes/sha2.js';
import {
  createReassembler,
  encodeChunk,
  Encoding,
  fragmentMessage,
  Request,
  RequestEnvelope,
  Response,
  ResultCode,
  SignedAccessGrant,
} from '@wegbaken/contracts/controller';
import { createDevCredentials } from '../../../../dev/controller/devCredentials';
import { signRequest } from '../../../../src/shared/services/controller/requestSigning';

/** Opens a synchronous connection that can write requests which the app's client never would. */
export function openRawConnection(
  controller,
  credentials = createDevCredentials(),
) {
  const responsePackets = [];
  const session = controller.openSession({
    maxPacketLength: 512,
    notifyPacket: packet => responsePackets.push(packet),
    disconnect: () => session.close(),
  });
  let lastRequestId = 1;

  /** Returns the responses since the previous call. */
  function takeResponses() {
    return responsePackets
      .splice(0)
      .map(createReassembler().addPacket)
      .filter(message => message !== null)
      .map(message => Response.decode(message));
  }

  function takeResultName() {
    return ResultCode[takeResponses().at(-1)?.result] ?? 'no response';
  }

  function writeMessage(message) {
    fragmentMessage(message, 512).forEach(packet =>
      session.receivePacket('request', packet),
    );
  }

  writeMessage(
    RequestEnvelope.encode({
      request: Request.encode({
        requestId: 1,
        body: { $case: 'handshake', value: {} },
      }).finish(),
      signature: new Uint8Array(0),
    }).finish(),
  );
  const { serialNumber, nonce } = takeResponses()[0].body.value;

  function createEnvelope(body, requestId = ++lastRequestId) {
    const request = Request.encode({ requestId, body }).finish();
    const { privateKey } = credentials;
    return {
      request,
      signature: signRequest(request, { serialNumber, nonce, privateKey }),
    };
  }

  function sendEnvelope(envelope) {
    writeMessage(RequestEnvelope.encode(envelope).finish());
    return takeResultName();
  }

  function sendRequest(body) {
    return sendEnvelope(createEnvelope(body));
  }

  return {
    takeResponses,
    writeMessage,
    createEnvelope,
    sendEnvelope,
    sendRequest,
    presentGrant: () =>
      sendRequest({
        $case: 'authorize',
        value: SignedAccessGrant.decode(credentials.signedGrant),
      }),
    sendChunk(data, { uploadId = lastRequestId, offset = 0 } = {}) {
      session.receivePacket('upload', encodeChunk({ uploadId, offset, data }));
      return takeResultName();
    },
  };
}

export function openAuthorizedConnection(controller, credentials) {
  const connection = openRawConnection(controller, credentials);
  expect(connection.presentGrant()).toBe('OK');
  return connection;
}

export function createShowContent(rawPayload, overrides = {}) {
  const content = { id: 'content', name: 'Content', hash: sha256(rawPayload) };
  return {
    $case: 'showContent',
    value: {
      content,
      encoding: Encoding.RAW,
      length: rawPayload.length,
      ...overrides,
    },
  };
}
