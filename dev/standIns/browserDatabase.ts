import type { Database } from '../../mobile/src/services/device/database';

const NAMES_KEY = 'dev.databaseNames';
/** In a browser expo-sqlite has a pool of six files, and a write needs some for its journals. */
const MAX_DATABASE_COUNT = 4;

function listOtherNames(name: string): string[] {
  const names: string[] = JSON.parse(localStorage.getItem(NAMES_KEY) ?? '[]');
  return names.filter((otherName) => otherName !== name);
}

/**
 * Lets any number of accounts use one browser, by deleting the least recently opened database.
 * That account's rows come back from the server and from its outbox.
 */
export function limitDatabaseCount(database: Database): Database {
  return {
    async open(name) {
      const names = [name, ...listOtherNames(name)];
      for (const evictedName of names.splice(MAX_DATABASE_COUNT)) {
        await database.delete(evictedName);
      }
      localStorage.setItem(NAMES_KEY, JSON.stringify(names));
      return database.open(name);
    },
    delete(name) {
      localStorage.setItem(NAMES_KEY, JSON.stringify(listOtherNames(name)));
      return database.delete(name);
    },
  };
}
