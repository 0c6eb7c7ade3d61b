import { expect } from '@playwright/test';
import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import {
  BACKEND_DIRECTORY,
  DEV_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from '../../dev/launcher/paths';

import { TIME_ZONE } from './browser';

type StopFunction = () => Promise<unknown>;

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'test-results/server.log');

async function exportPreview(): Promise<void> {
  if (process.env.E2E_PREVIEW === 'reuse') return;
  const modeArgs = process.env.E2E_PREVIEW === 'development' ? ['--dev'] : [];
  await promisify(execFile)('npm', ['run', 'build:preview', '--', ...modeArgs], {
    cwd: ROOT_DIRECTORY,
  });
}

async function servePreview(): Promise<StopFunction> {
  const port = await getPort({ host: HOST });
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true, dotfiles: true }));
  await once(server.listen(port, HOST), 'listening');
  process.env.E2E_PREVIEW_URL = `http://${HOST}:${port}`;
  return () => once(server.close(), 'close');
}

async function startServer(): Promise<StopFunction> {
  const port = await getPort({ host: HOST });
  const demoArgs = process.env.E2E_DEMO_DATA ? [] : ['--no-demo-data'];
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  const server = spawn(
    PYTHON_PATH,
    ['-m', 'dev', '--host', HOST, '--throwaway-database', ...demoArgs],
    {
      cwd: BACKEND_DIRECTORY,
      env: {
        ...process.env,
        API_PORT: String(port),
        TZ: TIME_ZONE,
        UPLOAD_DIRECTORY: path.join(ROOT_DIRECTORY, 'test-results/uploads'),
      },
      stdio: ['ignore', logFile, logFile],
    },
  );
  const exited = once(server, 'exit');
  process.on('exit', () => server.kill());
  process.env.E2E_API_URL = `http://${HOST}:${port}`;
  await expect(async () => {
    if (server.exitCode === null) await fetch(`${process.env.E2E_API_URL}/health`);
  }).toPass({ timeout: 180_000 });
  if (server.exitCode !== null) throw new Error(`The server exited; see ${SERVER_LOG_PATH}`);
  return () => {
    server.kill();
    return exited;
  };
}

/** Exports and serves the dev entry, and starts the real server on a throwaway database. */
export default async function setUpServers(): Promise<StopFunction> {
  const [stopServer] = await Promise.all([startServer(), exportPreview()]);
  const stopPreview = await servePreview();
  return () => Promise.all([stopServer(), stopPreview()]);
}
