import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, the library's default algorithm. memoryCost is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A terminal and a phone keyboard can encode the same accented letter differently. */
function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal which users exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
