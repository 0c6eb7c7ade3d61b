import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
