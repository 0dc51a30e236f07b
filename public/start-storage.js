// Starts the storage worker while the browser is still reading the app's own script. See storage-client.ts.
globalThis.storageWorker = new Worker('/storage.worker.js');
globalThis.storageWorkerFailure = new Promise((resolve) => globalThis.storageWorker.addEventListener('error', resolve));
