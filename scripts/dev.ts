// Starts the server, its stand-ins and the app.
//   --reset     recreate and reseed the database
//   --exported  serve the preview from dev/dist, and start no Metro
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const bindHost = host === '127.0.0.1' ? host : '0.0.0.0';
const apiPort = Number(process.env.API_PORT ?? 8000);
const previewPort = apiPort + 3;
const apiUrl = `http://${host}:${apiPort}`;

function listMissingPrerequisites(): string[] {
  const missing = ['ffmpeg', 'ffprobe']
    .filter((program) => spawnSync(program, ['-version']).error)
    .map((program) => `${program} is not on PATH.`);
  if (!existsSync('server/.venv')) {
    missing.push('The server packages are not installed. Run: cd server && poetry install');
  }
  return missing;
}

function prepareDatabase(): void {
  const options = process.argv.includes('--reset') ? ['--reset'] : [];
  const { status } = spawnSync('.venv/bin/python', ['-m', 'dev.prepare', ...options], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

const celery = '.venv/bin/celery --quiet --app dev.wsgi:celery';
const serverCommands = Object.entries({
  api: `.venv/bin/gunicorn dev.wsgi:app --worker-class gevent --bind ${bindHost}:${apiPort} --reload --keep-alive 75 --graceful-timeout 1`,
  worker: `${celery} worker --pool threads --concurrency 4 --queues celery,media --without-mingle --without-gossip`,
  beat: `${celery} beat --schedule .data/beat-${apiPort}`,
  'stand-ins': '.venv/bin/python -m dev.stand_ins',
}).map(([name, command]) => ({ name, command, cwd: 'server' }));

const appCommands = process.argv.includes('--exported')
  ? [
      {
        name: 'preview',
        command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${previewPort}`,
      },
    ]
  : [
      { name: 'metro', command: 'expo start --dev-client', env: { EXPO_PUBLIC_API_URL: apiUrl } },
      {
        name: 'preview',
        command: `expo start --web --port ${previewPort}`,
        cwd: 'dev',
        env: { BROWSER: 'none' },
      },
    ];

const missing = listMissingPrerequisites();
if (missing.length > 0) {
  console.error(missing.join('\n'));
  process.exit(1);
}
prepareDatabase();
console.log(`\nPreview: http://127.0.0.1:${previewPort}\nAPI:     ${apiUrl}\n`);
concurrently([...serverCommands, ...appCommands], {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
}).result.catch(() => process.exit(1));
