// A worker, since only a worker can ask for a file as SQLite does. It answers once the folder's files can all be had.

async function anyHeld(folder) {
  for await (const file of folder.values()) {
    try {
      (await file.createSyncAccessHandle()).close();
    } catch (error) {
      // Safari gives the second name.
      if (['NoModificationAllowedError', 'InvalidStateError'].includes(error.name)) return true;
    }
  }
  return false;
}

self.onmessage = async ({ data: { name, mostMs } }) => {
  const end = performance.now() + mostMs;
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
    while ((await anyHeld(folder)) && performance.now() < end) await new Promise((again) => setTimeout(again, 100));
  } finally {
    self.postMessage(null);
  }
};
