/** `npm run dev`. Its arguments go to `expo start`; with --localhost the server also listens on loopback only. */
import concurrently from 'concurrently';

import { TEST_LOGINS } from '../testLogins';

import {
  createServerEnvironment,
  listServerCommands,
  ROOT_DIRECTORY,
  runManagementCommand,
  SERVER_DIRECTORY,
} from './serverProcesses';

const expoArguments = process.argv.slice(2);
const options = {
  host: expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0',
  apiPort: Number(process.env.API_PORT ?? 8000),
  socketPort: Number(process.env.SOCKET_PORT ?? 8001),
};
const expoPort = Number(process.env.EXPO_PORT ?? 8081);

function prepareServer(): NodeJS.ProcessEnv {
  try {
    const env = createServerEnvironment();
    runManagementCommand(env, 'prepare_database');
    return env;
  } catch (error) {
    // A command that ran has already printed its reason.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') console.error('Poetry is not installed. See the README.');
    process.exit(1);
  }
}

const env = prepareServer();

console.log(`
Browser preview  http://localhost:${expoPort} (once Expo has started, below)
API              http://localhost:${options.apiPort}
WebSocket        ws://localhost:${options.socketPort}/ws

Test logins (each sign-in code is printed here):`);
for (const { email, description } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(24)}${description}`);

const { result } = concurrently(
  [
    ...listServerCommands(options).map((command) => ({ ...command, cwd: SERVER_DIRECTORY, env })),
    {
      name: 'expo',
      command: `expo start dev --port ${expoPort} ${expoArguments.join(' ')}`,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_PUBLIC_API_PORT: options.apiPort, EXPO_PUBLIC_SOCKET_PORT: options.socketPort },
      // Expo shows its QR code and reads its shortcuts only on the terminal itself.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
