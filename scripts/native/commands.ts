import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns stdout. Throws with the command's output when it fails. */
export function runCommand(
  projectRoot: string,
  command: string,
  args: string[],
): string {
  const result = spawnSync(command, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error) {
    throw result.error;
  }
  if (result.status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(
      `${commandLine} failed:\n${result.stderr || result.stdout}`,
    );
  }
  return result.stdout;
}

export function runReactNativeCli(projectRoot: string, args: string[]): string {
  return runCommand(projectRoot, 'npx', ['react-native', ...args]);
}

/** Passes `callback` an empty directory, and deletes it afterwards. */
export function runInTemporaryDirectory<Result>(
  callback: (directory: string) => Result,
): Result {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tilth-native-'));
  try {
    return callback(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
