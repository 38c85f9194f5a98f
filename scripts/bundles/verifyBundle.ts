import testAccounts from '../../dev/testAccounts.json';
import type { ReleaseBundle } from './releaseBundle';

/** Throws when the bundle holds development code or a test login. */
export function verifyBundle({
  bundlePath,
  code,
  sourcePaths,
}: ReleaseBundle): void {
  const devPaths = sourcePaths.filter(sourcePath =>
    sourcePath.startsWith('dev/'),
  );
  if (devPaths.length > 0) {
    throw new Error(`${bundlePath} includes ${devPaths.join(', ')}`);
  }

  const bundledAccount = testAccounts.find(
    ({ email, password }) => code.includes(email) || code.includes(password),
  );
  if (bundledAccount) {
    throw new Error(
      `${bundlePath} includes the test login ${bundledAccount.email}`,
    );
  }
}
