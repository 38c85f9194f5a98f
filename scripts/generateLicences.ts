import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { buildReleaseBundles } from './bundles/releaseBundle';
import {
  composeLicenceText,
  findPackageDirectories,
  type PackageLicence,
  readPackageLicence,
} from './licences/packageLicences';

const OUTPUT_PATH = 'src/shared/assets/generated/licences.json';

function listAutolinkedPaths(): string[] {
  const { dependencies }: { dependencies: object } = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { encoding: 'utf8' },
    ),
  );
  return Object.keys(dependencies).map(name => `node_modules/${name}`);
}

function readCodeLicences(): PackageLicence[] {
  const bundledPaths = buildReleaseBundles().flatMap(
    bundle => bundle.sourcePaths,
  );
  return findPackageDirectories([
    ...bundledPaths,
    ...listAutolinkedPaths(),
  ]).map(directory => readPackageLicence(directory));
}

function readFontLicences(): PackageLicence[] {
  return [
    {
      ...readPackageLicence(
        'node_modules/galmuri',
        'node_modules/galmuri/dist',
      ),
      name: 'Galmuri font',
    },
    {
      name: 'Material Design Icons font',
      // Listed in the README of @react-native-vector-icons/material-design-icons.
      version: '7.4.47',
      licence: 'Apache-2.0',
      text: composeLicenceText('Pictogrammers', 'Apache-2.0'),
    },
  ];
}

// npm can install one version of a package in several directories.
const licenceById = new Map(
  [...readCodeLicences(), ...readFontLicences()].map(entry => [
    `${entry.name}@${entry.version}`,
    entry,
  ]),
);
const licences = [...licenceById.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
const texts = [...new Set(licences.map(({ text }) => text))];
const packages = licences.map(({ text, ...fields }) => ({
  ...fields,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(
  `${OUTPUT_PATH}: ${packages.length} packages, ${texts.length} texts`,
);
