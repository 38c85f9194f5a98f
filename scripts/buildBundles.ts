import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundles } from './bundles/releaseBundle';
import { verifyBundle } from './bundles/verifyBundle';

const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATH_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function printFileSize(filePath: string): void {
  console.log(`${filePath}: ${(statSync(filePath).size / 1e6).toFixed(1)} MB`);
}

/** Compiling catches syntax that Metro accepts and Hermes does not. */
function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) {
    console.log(`${bundlePath}: not compiled; hermesc has no ${host} build`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(HERMESC_DIRECTORY, hermescPath),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  printFileSize(bytecodePath);
}

for (const bundle of buildReleaseBundles()) {
  verifyBundle(bundle);
  printFileSize(bundle.bundlePath);
  compileBytecode(bundle.bundlePath);
}
