import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SERVER_PORT } from './browserPorts';
import { startDevServer } from './server/devServer';

/**
 * Playwright's global setup. Workers are separate processes, so each sign-in
 * code reaches them as a file in CODE_DIRECTORY, named after its recipient.
 */
export default async function setUpBrowserServer() {
  const codeDirectory = mkdtempSync(join(tmpdir(), 'tilth-codes-'));
  process.env.CODE_DIRECTORY = codeDirectory;
  const server = await startDevServer({
    port: SERVER_PORT,
    onCode: (email, code) => writeFileSync(join(codeDirectory, email), code),
  });
  return async function tearDownBrowserServer() {
    await server.stopServer();
    rmSync(codeDirectory, { recursive: true });
  };
}
