/** `npm run dev`: migrates the database, then runs every development process until Ctrl-C. */
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkServerPackages(): void {
  const importCheck = ['python', '-c', 'import aiosmtpd, celery, fastapi, psycopg'];
  const { error, status } = spawnSync('poetry', ['-C', 'server', 'run', ...importCheck]);
  if (error) {
    exitWithMessage('Poetry was not found. Install it, then run `poetry -C server install`.');
  }
  if (status !== 0) {
    exitWithMessage("The server's packages are missing. Run `poetry -C server install`.");
  }
}

function migrateDatabase(): void {
  const { status } = spawnSync('npm', ['run', '--silent', 'dev:migrate'], { stdio: 'inherit' });
  if (status !== 0) {
    process.exit(1);
  }
}

if (existsSync('.env')) {
  process.loadEnvFile();
}
const apiPort = process.env.API_PORT || '8000';
const metroPort = process.env.METRO_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '5173';

checkServerPackages();
migrateDatabase();

console.log(`
Dogear is starting. Ctrl-C stops everything.

  Preview        http://127.0.0.1:${previewPort}
  API            http://127.0.0.1:${apiPort}
  Sign-in codes  http://127.0.0.1:${apiPort}/dev/sign-in-code?email=demo@example.com
  Metro          http://127.0.0.1:${metroPort}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:api -- --reload' },
    { name: 'worker', command: 'npm run --silent dev:worker' },
    { name: 'metro', command: `npm run --silent start -- --port ${metroPort}` },
    { name: 'preview', command: 'npm run --silent preview' },
    { name: 'demo', command: 'npm run --silent dev:seed' },
  ],
  {
    killOthersOn: ['failure'],
    killTimeout: 5000,
    padPrefix: true,
    prefixColors: ['auto'],
  },
);
// concurrently has already printed which process failed.
result.catch(() => {
  process.exitCode = 1;
});
