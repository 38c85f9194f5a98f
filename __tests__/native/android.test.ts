import { readFileSync } from 'node:fs';

const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const extractionRules = readFileSync(
  'android/app/src/main/res/xml/data_extraction_rules.xml',
  'utf8',
);
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

it('holds only the permissions in use on Android 12 and later', () => {
  const permissions = manifest
    .match(/<uses-permission[^>]+>/g)
    .filter(element => !/maxSdkVersion="30"|tools:node="remove"/.test(element))
    .map(element => element.match(/permission\.(\w+)/)[1]);

  expect(permissions).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'VIBRATE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
  ]);
});

it('declares that a scan derives no location', () => {
  expect(manifest).toMatch(/BLUETOOTH_SCAN"[^>]+"neverForLocation"/);
});

it('disables backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it('excludes the files directory, which holds the database, from a device transfer', () => {
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(extractionRules).toMatch(
    /<device-transfer>.*<exclude domain="file" path="\." \/>/s,
  );
});

it('signs a release with the release key', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release\s+\}/,
  );
});

it('applies the release checks', () => {
  expect(buildScript).toContain('apply from: "verify-release.gradle"');
});
