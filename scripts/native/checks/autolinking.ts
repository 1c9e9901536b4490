import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { runReactNativeCli } from '../commands';

interface CliConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<string, object | null> }>
  >;
}

/** Every dependency with native code is linked on both platforms. */
export function checkAutolinking(projectRoot: string): string[] {
  const config = JSON.parse(
    runReactNativeCli(projectRoot, ['config']),
  ) as CliConfig;

  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native' && hasPodspec(projectRoot, name))
    .flatMap((name) =>
      ['ios', 'android']
        .filter((platform) => !config.dependencies[name]?.platforms[platform])
        .map((platform) => `${name} is not autolinked on ${platform}`),
    );
}

function hasPodspec(projectRoot: string, packageName: string): boolean {
  return fs
    .readdirSync(path.join(projectRoot, 'node_modules', packageName))
    .some((fileName) => fileName.endsWith('.podspec'));
}
