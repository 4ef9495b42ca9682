// Writes the OpenAPI document and the app's API types. With --check, fails if either is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';

function saveOrCheck(relativePath: string, content: string): void {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale; run "npm run generate:api"`);
    process.exitCode = 1;
  }
}

saveOrCheck(
  DOCUMENT_PATH,
  execFileSync(PYTHON_PATH, ['-m', 'scripts.export_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }),
);
saveOrCheck(
  TYPES_PATH,
  execFileSync('openapi-typescript', [DOCUMENT_PATH], { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }),
);
