import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { BACKEND_DIRECTORY, DEV_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY } from './paths';

if (!existsSync(PYTHON_PATH)) {
  console.error(
    "The server's packages are missing: run `python3 -m venv backend/.venv && " +
      'backend/.venv/bin/pip install -r backend/requirements.lock`.',
  );
  process.exit(1);
}

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** When one process exits, the others are stopped too. */
function startProcess(command: string, args: string[], cwd: string, hasInput: boolean): void {
  const stdin = hasInput ? 'inherit' : 'ignore';
  const child = spawn(command, args, { cwd, stdio: [stdin, 'inherit', 'inherit'] });
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

console.log('Test logins are in backend/dev/accounts.json. Sign-in codes are printed here.');
startProcess(PYTHON_PATH, ['-m', 'dev'], BACKEND_DIRECTORY, false);
if (!process.argv.includes('--backend-only')) {
  // Expo keeps the terminal, without which it shows neither its QR code nor its key commands.
  const expoArgs = [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)];
  startProcess(process.execPath, expoArgs, DEV_DIRECTORY, true);
}
