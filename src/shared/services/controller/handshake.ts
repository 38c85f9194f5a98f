import { ed25519 } from '@noble/curves/ed25519.js';
import { controllerIdSchema } from '@wegbaken/contracts/api';
import {
  CHUNKS_PER_ACKNOWLEDGEMENT,
  decodeMessage,
  Encoding,
  type HandshakeResponse,
  MIN_PACKET_LENGTH,
  NONCE_LENGTH,
  PROTOCOL_VERSION,
  type RequestBody,
  SignedAccessGrant,
} from '@wegbaken/contracts/controller';
import { z } from 'zod';
import type { ControllerInfo } from '../../types/controllerClient';
import { type DisplaySize, isSupportedSize } from '../../types/displaySize';
import type { ControllerCredentials } from '../../types/session';
import { HandshakeError } from './handshakeError';
import type { DecodedResponse, RequestChannel } from './requestChannel';

export interface UploadParameters {
  maxPacketLength: number;
  windowChunkCount: number;
  supportsDeflate: boolean;
}

export interface HandshakeResult {
  info: ControllerInfo;
  uploadParameters: UploadParameters;
}

const handshakeLimitsSchema = z.object({
  serialNumber: controllerIdSchema,
  uploadWindow: z.int().min(CHUNKS_PER_ACKNOWLEDGEMENT),
  maxWriteLength: z.int().min(MIN_PACKET_LENGTH),
  // The ids that follow it must fit in a uint32.
  lastSignedRequestId: z.int32(),
});

function getDisplaySize(handshake: HandshakeResponse): DisplaySize {
  return { width: handshake.displayWidth, height: handshake.displayHeight };
}

async function sendRequiredRequest(
  channel: RequestChannel,
  body: RequestBody,
): Promise<DecodedResponse> {
  const { outcome, response } = await channel.sendRequest(body);
  if (outcome.result === 'refused') {
    throw new HandshakeError('accessRefused', outcome.reasonCode);
  }
  if (response === undefined) {
    throw new HandshakeError('noResponse');
  }
  return response;
}

async function readHandshake(
  channel: RequestChannel,
): Promise<HandshakeResponse> {
  const { body } = await sendRequiredRequest(channel, {
    $case: 'handshake',
    value: {},
  });
  if (body?.$case !== 'handshake') {
    throw new HandshakeError('invalidResponse');
  }
  const handshake = body.value;
  if (handshake.protocolVersion !== PROTOCOL_VERSION) {
    throw new HandshakeError('unsupportedVersion');
  }
  if (!isSupportedSize(getDisplaySize(handshake))) {
    throw new HandshakeError('unsupportedDisplaySize');
  }
  if (
    handshake.nonce.length !== NONCE_LENGTH ||
    !handshakeLimitsSchema.safeParse(handshake).success
  ) {
    throw new HandshakeError('invalidResponse');
  }
  return handshake;
}

async function presentGrant(
  channel: RequestChannel,
  { signedGrant, privateKey }: ControllerCredentials,
): Promise<void> {
  const grant = decodeMessage(SignedAccessGrant, signedGrant);
  if (grant === null || !ed25519.utils.isValidSecretKey(privateKey)) {
    throw new HandshakeError('accessRefused', 'GRANT_REQUIRED');
  }
  const { status } = await sendRequiredRequest(channel, {
    $case: 'authorize',
    value: grant,
  });
  if (status === null) {
    throw new HandshakeError('invalidResponse');
  }
}

/** Resolves once `channel` is authorized and has a status. Rejects with `HandshakeError`. */
export async function performHandshake(
  channel: RequestChannel,
  maxWriteLength: number,
  credentials: ControllerCredentials,
): Promise<HandshakeResult> {
  const handshake = await readHandshake(channel);
  const { serialNumber, nonce, lastSignedRequestId } = handshake;
  const maxPacketLength = Math.min(maxWriteLength, handshake.maxWriteLength);
  channel.setLinkParameters({
    maxPacketLength,
    lastSignedRequestId,
    signingContext: { serialNumber, nonce, privateKey: credentials.privateKey },
  });
  await presentGrant(channel, credentials);
  return {
    info: {
      serialNumber,
      name: handshake.name,
      displaySize: getDisplaySize(handshake),
      firmware: handshake.firmware,
      catalogueVersion: handshake.catalogueVersion,
    },
    uploadParameters: {
      maxPacketLength,
      windowChunkCount: handshake.uploadWindow,
      supportsDeflate: handshake.encodings.includes(Encoding.DEFLATE),
    },
  };
}
