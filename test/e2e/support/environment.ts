import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8182);

/** The address of an app that is already running. Without it, the tests export and serve one. */
export const RUNNING_APP_URL = process.env.E2E_APP_URL;

export const APP_URL = RUNNING_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) =>
      CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
    )
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH`);
}
