import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { findFreePort, waitUntil } from './processes';

const CODE_LINE_PATTERN = /^Sign-in code for (\S+): (\d{6})$/;
const MAX_ERROR_OUTPUT_LENGTH = 4000;

interface DevServerOptions {
  /** Defaults to `TEST_SERVER_PORT`, or else to a free port. */
  port?: number;
  workerCount?: number;
  onCode?: (email: string, code: string) => void;
}

export interface DevServer {
  url: string;
  processId: number;
  /** Returns each code once. `email` must be in lower case. */
  waitForCode(email: string): Promise<string>;
  stopServer(): Promise<void>;
}

/** Starts the real server on 127.0.0.1, with a temporary database. */
export async function startDevServer({
  port,
  workerCount = 1,
  onCode,
}: DevServerOptions = {}): Promise<DevServer> {
  port ??= Number(process.env.TEST_SERVER_PORT ?? (await findFreePort()));
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(
    'poetry',
    `-C server run python -m dev --temporary --workers ${workerCount}`.split(
      ' ',
    ),
    {
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(port),
        CODES_PER_CLIENT_PER_HOUR: '100000',
        CODES_PER_EMAIL_PER_HOUR: '100000',
      },
    },
  );
  await once(serverProcess, 'spawn');
  const exit = once(serverProcess, 'exit');

  const codesByEmail = new Map<string, string>();
  createInterface(serverProcess.stdout).on('line', (line) => {
    const [, email, code] = CODE_LINE_PATTERN.exec(line) ?? [];
    if (email && code) {
      codesByEmail.set(email, code);
      onCode?.(email, code);
    }
  });
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk) => {
    errorOutput = (errorOutput + chunk).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });

  async function stopServer() {
    serverProcess.kill('SIGTERM');
    await exit;
  }

  async function isHealthy() {
    if (serverProcess.exitCode !== null) {
      throw new Error(
        `The server exited with code ${serverProcess.exitCode}:\n${errorOutput}`,
      );
    }
    return fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }

  try {
    await waitUntil(isHealthy, `${url}/health responds`);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return {
    url,
    processId: Number(serverProcess.pid),
    async waitForCode(email) {
      const code = await waitUntil(
        () => codesByEmail.get(email),
        `a code is sent to ${email}`,
      );
      codesByEmail.delete(email);
      return code;
    },
    stopServer,
  };
}
