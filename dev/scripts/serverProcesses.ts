import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export interface ServerOptions {
  host: string;
  apiPort: number;
  socketPort: number;
}

/** The environment of the server's processes: Poetry's programs on the path, and the development settings. */
export function createServerEnvironment(overrides: Record<string, string> = {}): NodeJS.ProcessEnv {
  const python = execFileSync('poetry', ['env', 'info', '--executable'], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  return {
    ...process.env,
    PATH: `${path.dirname(python.trim())}${path.delimiter}${process.env.PATH}`,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    ...overrides,
  };
}

/** Returns the command's output. Its errors go to this process's standard error. */
export function runManagementCommand(env: NodeJS.ProcessEnv, ...args: string[]): string {
  return execFileSync('python', ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function listServerCommands({ host, apiPort, socketPort }: ServerOptions): { name: string; command: string }[] {
  return [
    { name: 'api', command: `gunicorn config.wsgi --bind ${host}:${apiPort} --threads 4 --reload --log-level error` },
    {
      name: 'socket',
      command: `uvicorn config.asgi:application --host ${host} --port ${socketPort} --lifespan off --timeout-graceful-shutdown 2 --log-level warning`,
    },
    { name: 'worker', command: 'celery --app config --quiet worker --pool solo --without-mingle --without-gossip' },
    { name: 'beat', command: 'celery --app config --quiet beat --scheduler celery.beat:Scheduler' },
    { name: 'mail', command: 'python manage.py run_mail_inbox' },
  ];
}
