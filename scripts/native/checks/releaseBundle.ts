import fs from 'node:fs';
import path from 'node:path';
import {
  runCommand,
  runInTemporaryDirectory,
  runReactNativeCli,
} from '../commands';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;

/** The bundle compiles to bytecode and has no file from dev/ or test/. */
export function checkReleaseBundle(
  projectRoot: string,
  platform: 'ios' | 'android',
): string[] {
  return runInTemporaryDirectory((outputDirectory) => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    runReactNativeCli(projectRoot, [
      'bundle',
      '--dev=false',
      // As in a release build, hermesc does the optimizing.
      '--minify=false',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    runCommand(projectRoot, path.join(projectRoot, HERMESC_PATH), [
      '-O',
      '-w',
      '-emit-binary',
      `-out=${bundlePath}.hbc`,
      bundlePath,
    ]);

    return readSourcePaths(sourceMapPath)
      .map((sourcePath) => path.relative(projectRoot, sourcePath))
      .filter((sourcePath) => /^(dev|test)\//.test(sourcePath))
      .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
  });
}

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMapJson = fs.readFileSync(sourceMapPath, 'utf8');
  return (JSON.parse(sourceMapJson) as { sources: string[] }).sources;
}
