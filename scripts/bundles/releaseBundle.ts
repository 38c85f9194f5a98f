import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_FILENAMES = {
  android: 'index.android.bundle',
  ios: 'main.jsbundle',
};

export interface ReleaseBundle {
  bundlePath: string;
  code: string;
  /** The bundled files, relative to the repository root, with forward slashes. */
  sourcePaths: string[];
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

function buildReleaseBundle(platform: string, filename: string): ReleaseBundle {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, filename);
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds, which leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  return {
    bundlePath,
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: readSourcePaths(sourceMapPath),
  };
}

export function buildReleaseBundles(): ReleaseBundle[] {
  return Object.entries(BUNDLE_FILENAMES).map(([platform, filename]) =>
    buildReleaseBundle(platform, filename),
  );
}
