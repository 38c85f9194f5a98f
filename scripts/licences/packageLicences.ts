import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LICENCE_FILENAME_PATTERN = /^(licen[cs]e|copying|notice)/i;
// Greedy, so that it matches the innermost package.
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** For packages that are published without a licence file, by npm scope or unscoped name. */
const COPYRIGHT_HOLDERS: Partial<Record<string, string>> = {
  '@bufbuild': 'Buf Technologies, Inc. and Google Inc.',
  '@react-native': 'Meta Platforms, Inc. and affiliates',
  '@react-native-async-storage': 'Facebook, Inc. and its affiliates',
  'fast-base64-decode': 'Linus Unnebäck',
  'metro-runtime': 'Meta Platforms, Inc. and affiliates',
};

export interface PackageLicence {
  name: string;
  version: string;
  licence: string;
  text: string;
}

interface PackageManifest {
  name: string;
  version: string;
  license: string;
}

export function findPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
}

/** Reads `<id>.txt` from this directory for each id in `spdxExpression`. */
export function composeLicenceText(
  copyrightHolder: string,
  spdxExpression: string,
): string {
  const texts = spdxExpression
    .replace(/[()]/g, '')
    .split(' AND ')
    .map(licenceId => readText(path.join(__dirname, `${licenceId}.txt`)));
  return [`Copyright (c) ${copyrightHolder}`, ...texts].join('\n\n');
}

function readLicenceText(
  { name, license }: PackageManifest,
  licenceDirectory: string,
): string {
  const texts = readdirSync(licenceDirectory)
    .filter(filename => LICENCE_FILENAME_PATTERN.test(filename))
    .map(filename => readText(path.join(licenceDirectory, filename)));
  if (texts.length > 0) {
    return texts.join('\n\n');
  }
  const copyrightHolder = COPYRIGHT_HOLDERS[name.split('/')[0]];
  if (!copyrightHolder) {
    throw new Error(
      `${name} has no licence file and no entry in COPYRIGHT_HOLDERS`,
    );
  }
  return composeLicenceText(copyrightHolder, license);
}

export function readPackageLicence(
  packageDirectory: string,
  licenceDirectory = packageDirectory,
): PackageLicence {
  const manifest: PackageManifest = JSON.parse(
    readText(path.join(packageDirectory, 'package.json')),
  );
  return {
    name: manifest.name,
    version: manifest.version,
    licence: manifest.license,
    text: readLicenceText(manifest, licenceDirectory),
  };
}
