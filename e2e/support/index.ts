export * from './api';
export * from './benchmark';
export * from './captureScreen';
export * from './devActions';
export * from './fixtures';
export * from './signIn';
