import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

/** Runs the phase with a stand-in for React Native's script that prints ENTRY_FILE. */
function runBundlePhase(configuration, backendUrl) {
  const directory = mkdtempSync(`${tmpdir()}/wegbaken-bundle-phase-`);
  mkdirSync(`${directory}/scripts`);
  writeFileSync(
    `${directory}/scripts/react-native-xcode.sh`,
    'printf %s "$ENTRY_FILE"',
  );
  writeFileSync(
    `${directory}/GeneratedInfoPlistDotEnv.h`,
    `#define BACKEND_URL  ${backendUrl}\n#define DEBUG_ENTRY_MODULE  dev/index\n`,
  );
  const result = spawnSync('ios/scripts/bundle-javascript.sh', {
    encoding: 'utf8',
    env: {
      BUILD_DIR: directory,
      CONFIGURATION: configuration,
      ENTRY_FILE: 'dev/other.js',
      PATH: process.env.PATH,
      REACT_NATIVE_PATH: directory,
      SRCROOT: directory,
    },
  });
  rmSync(directory, { recursive: true });
  return result;
}

it('bundles index.js in Release, whatever ENTRY_FILE and DEBUG_ENTRY_MODULE are', () => {
  const result = runBundlePhase('Release', 'https://backend.invalid:8443');

  expect(result).toMatchObject({ status: 0, stdout: 'index.js' });
});

it('bundles DEBUG_ENTRY_MODULE in Debug', () => {
  const result = runBundlePhase('Debug', 'http://localhost:8080');

  expect(result).toMatchObject({ status: 0, stdout: 'dev/index.js' });
});

it.each([
  '',
  'http://backend.invalid',
  'https://',
  'https://backend.invalid/api',
])('fails in Release with BACKEND_URL %j', backendUrl => {
  const result = runBundlePhase('Release', backendUrl);

  expect(result).toMatchObject({
    status: 1,
    stderr: `error: BACKEND_URL must be an https origin in a release build; it is '${backendUrl}'\n`,
  });
});
