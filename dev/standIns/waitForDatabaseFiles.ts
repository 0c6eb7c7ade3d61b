/** Runs in a worker, the only place where a file's exclusive handle can be requested. */
const PROBE_SOURCE = `
  const deadline = Date.now() + 10000;
  async function probeFiles() {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for await (const file of directory.values()) (await file.createSyncAccessHandle()).close();
  }
  function probeUntilReleased() {
    probeFiles().then(
      () => postMessage(null),
      () => (Date.now() < deadline ? setTimeout(probeUntilReleased, 100) : postMessage(null)),
    );
  }
  probeUntilReleased();
`;

/**
 * After a reload, the previous page's SQLite worker can hold the database files for a few seconds,
 * and expo-sqlite never recovers from finding them locked.
 */
export async function waitForDatabaseFiles(): Promise<void> {
  const worker = new Worker(URL.createObjectURL(new Blob([PROBE_SOURCE])));
  await new Promise((resolve) => worker.addEventListener('message', resolve));
  worker.terminate();
}
