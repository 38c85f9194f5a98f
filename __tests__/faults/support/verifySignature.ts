import { verify } from 'node:crypto';

/** Node's Ed25519 is many times faster than the fake controller's default. */
export function verifySignature(signature, message, publicKey) {
  const key = {
    kty: 'OKP',
    crv: 'Ed25519',
    x: Buffer.from(publicKey).toString('base64url'),
  };
  return verify(null, message, { key, format: 'jwk' }, signature);
}
