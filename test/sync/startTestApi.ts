import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const START_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the real server on a temporary PostgreSQL database. */
export async function startTestApi() {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const server = spawn('.venv/bin/python', ['-m', 'scripts.serve_test_api', '--port', `${port}`], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(server, 'spawn');
  const exit = once(server, 'exit');

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await axios.get(`${baseUrl}/health`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`Test API exited with code ${server.exitCode}`);
    if (Date.now() > deadline) {
      server.kill('SIGTERM');
      throw new Error(`Test API did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    baseUrl,
    async stop() {
      server.kill('SIGTERM');
      await exit;
    },
  };
}
