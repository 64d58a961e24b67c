/** Starts the real server on a database of its own, and serves the browser preview. All on loopback. */
import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import {
  createServerEnvironment,
  listServerCommands,
  ROOT_DIRECTORY,
  runManagementCommand,
  SERVER_DIRECTORY,
} from '../../dev/scripts/serverProcesses';
import { TEST_LOGINS } from '../../dev/testLogins';

import type { Stack } from './stack';

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, '.output', 'preview');

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  server.close();
  return port;
}

async function waitForPort(port: number): Promise<void> {
  await expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect');
    socket.resume().end();
  }).toPass({ timeout: 60_000 });
}

function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///geeran');
  url.pathname = `/geeran_e2e_${process.pid}`;
  return url.href;
}

export default async function startStack() {
  if (!process.env.REUSE_PREVIEW) buildPreview();
  const [apiPort, socketPort, mailPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'geeran-e2e-'));
  const env = createServerEnvironment({
    DATABASE_URL: getTestDatabaseUrl(),
    EMAIL_URL: `smtp://${HOST}:${mailPort}`,
    GEERAN_DATA_DIRECTORY: dataDirectory,
  });
  runManagementCommand(env, 'prepare_database', '--scale', process.env.COMPOUND_SCALE ?? '0');
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  const tokens = JSON.parse(runManagementCommand(env, 'print_tokens', ...emails));

  const processes = listServerCommands({ host: HOST, apiPort, socketPort }).map(({ command }) =>
    spawn(`exec ${command}`, { shell: true, cwd: SERVER_DIRECTORY, env, stdio: ['ignore', 'ignore', 'inherit'] }),
  );
  const exits = processes.map((child) => once(child, 'exit'));
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  const stack: Stack = {
    previewUrl: `http://${HOST}:${await listenOnFreePort(previewServer)}`,
    apiUrl: `http://${HOST}:${apiPort}`,
    socketUrl: `ws://${HOST}:${socketPort}/ws`,
    dataDirectory,
    tokens,
  };
  process.env.GEERAN_STACK = JSON.stringify(stack);

  async function stopStack(): Promise<void> {
    previewServer.close();
    processes.forEach((child) => child.kill());
    await Promise.all(exits);
    runManagementCommand(env, 'drop_database');
    rmSync(dataDirectory, { recursive: true });
  }

  try {
    await Promise.all([apiPort, socketPort, mailPort].map(waitForPort));
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
