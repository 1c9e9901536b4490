import { execSync } from 'node:child_process';

export function getChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium').toString().trim()
  );
}
