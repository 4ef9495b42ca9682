// Starts the API and the app. When the API cannot start, the app still runs, without sync.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', (error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? resolve(false) : reject(error),
    );
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function findFreePort(port: number): Promise<number> {
  if (await isPortFree(port)) return port;
  console.warn(`Port ${port} is in use; trying ${port + 1}.`);
  return findFreePort(port + 1);
}

/** Every origin under which a browser can load the app from this machine. */
function listAppOrigins(appPort: number): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:${appPort}`);
}

/** Prints the cause of a failure. */
function prepareDatabase(): boolean {
  if (!existsSync(PYTHON_PATH)) {
    console.error("server/.venv is missing. Install the server's packages as README.md describes.");
    return false;
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'scripts.prepare_database'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  return status === 0;
}

function startApi(apiPort: number, appPort: number): ChildProcess {
  // Listens on every interface, so that a phone on the same network can reach it.
  const serverOptions = ['--host', '0.0.0.0', '--port', `${apiPort}`, '--log-level', 'warning'];
  return spawn(
    PYTHON_PATH,
    ['-m', 'uvicorn', 'app.main:app', ...serverOptions, '--reload', '--reload-dir', 'app'],
    {
      cwd: SERVER_DIRECTORY,
      env: { CORS_ORIGINS: listAppOrigins(appPort).join(','), ...process.env },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

function startApp(appPort: number, apiPort: number): ChildProcess {
  // `--offline` skips Expo's account and version requests; it still serves the local network.
  return spawn('expo', ['start', 'dev', '--dev-client', '--offline', '--port', `${appPort}`], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: `${apiPort}` },
    stdio: 'inherit',
  });
}

async function startDev(): Promise<void> {
  const appPort = await findFreePort(Number(process.env.APP_PORT ?? 8081));
  const apiPort = await findFreePort(Number(process.env.API_PORT ?? 8000));
  const api = prepareDatabase() ? startApi(apiPort, appPort) : null;

  console.log(`\nApp: http://localhost:${appPort}`);
  console.log(
    `API: ${api ? `http://localhost:${apiPort}` : 'not started; the app runs without sync'}\n`,
  );

  const app = startApp(appPort, apiPort);
  // In a terminal Expo reads Ctrl-C itself, so its exit is what stops the API.
  app.on('exit', (exitCode) => {
    api?.kill();
    process.exitCode = exitCode ?? 0;
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => app.kill(signal));
}

void startDev();
