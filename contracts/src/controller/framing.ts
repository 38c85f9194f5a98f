import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

export const MAX_MESSAGE_LENGTH = 1024;

const FRAGMENT_HEADER_LENGTH = 1;
const LENGTH_PREFIX_LENGTH = 2;
const CHECKSUM_LENGTH = 4;

function computeChecksum(message: Uint8Array): Uint8Array {
  return sha256(message).subarray(0, CHECKSUM_LENGTH);
}

/** Adds the length prefix and checksum to `message`, and splits the result into indexed packets. */
export function fragmentMessage(
  message: Uint8Array,
  maxPacketLength: number,
): Uint8Array[] {
  if (message.length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(
      `message.length ${message.length} exceeds the limit of ${MAX_MESSAGE_LENGTH}`,
    );
  }
  const record = concatBytes(
    Uint8Array.of(message.length & 0xff, message.length >> 8),
    message,
    computeChecksum(message),
  );
  const dataLength = maxPacketLength - FRAGMENT_HEADER_LENGTH;
  return Array.from(
    { length: Math.ceil(record.length / dataLength) },
    (_, index) =>
      concatBytes(
        Uint8Array.of(index),
        record.subarray(index * dataLength, (index + 1) * dataLength),
      ),
  );
}

interface Reassembler {
  /** Returns the message that `packet` completes, if its length and checksum are correct. */
  addPacket(packet: Uint8Array): Uint8Array | null;
}

export function createReassembler(): Reassembler {
  let record: Uint8Array = new Uint8Array(0);
  let expectedIndex = 0;

  function resetRecord(): void {
    record = new Uint8Array(0);
    expectedIndex = 0;
  }

  function takeMessage(): Uint8Array | null {
    if (record.length < LENGTH_PREFIX_LENGTH) {
      return null;
    }
    const messageLength = record[0] | (record[1] << 8);
    if (messageLength > MAX_MESSAGE_LENGTH) {
      resetRecord();
      return null;
    }
    const checksumOffset = LENGTH_PREFIX_LENGTH + messageLength;
    if (record.length < checksumOffset + CHECKSUM_LENGTH) {
      return null;
    }
    const message = record.subarray(LENGTH_PREFIX_LENGTH, checksumOffset);
    const checksum = record.subarray(checksumOffset);
    resetRecord();
    return equalBytes(checksum, computeChecksum(message)) ? message : null;
  }

  return {
    addPacket(packet) {
      const fragmentIndex = packet[0];
      if (fragmentIndex === 0) {
        resetRecord();
      }
      if (fragmentIndex !== expectedIndex) {
        return null;
      }
      record = concatBytes(record, packet.subarray(FRAGMENT_HEADER_LENGTH));
      expectedIndex += 1;
      return takeMessage();
    },
  };
}
