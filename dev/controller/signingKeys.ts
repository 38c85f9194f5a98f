import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/** The Ed25519 private key of development backends. It is public, so no real controller may trust it. */
export const DEV_GRANT_SIGNING_KEY: Uint8Array = sha256(
  utf8ToBytes('wegbaken development grant signing key'),
);

export const DEV_GRANT_PUBLIC_KEY: Uint8Array = ed25519.getPublicKey(
  DEV_GRANT_SIGNING_KEY,
);
