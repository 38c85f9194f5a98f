export const SERVICE_UUID = '44130001-ee7a-420f-b7f7-26c8ddcd7921';
export const CHARACTERISTIC_UUIDS = {
  request: '44130002-ee7a-420f-b7f7-26c8ddcd7921',
  upload: '44130003-ee7a-420f-b7f7-26c8ddcd7921',
  response: '44130004-ee7a-420f-b7f7-26c8ddcd7921',
} as const;

export const PROTOCOL_VERSION = 1;
export const NONCE_LENGTH = 16;

/** The packet length at the smallest ATT MTU, 23. */
export const MIN_PACKET_LENGTH = 20;

/** Leaves room for the other fields of a response within MAX_MESSAGE_LENGTH. */
export const MAX_PAGE_LENGTH = 960;
