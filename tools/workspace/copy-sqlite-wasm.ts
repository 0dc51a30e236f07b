import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** SQLite's script loads this file from beside itself, and a bundler does not bring it along. */
export async function copySqliteWasm(folder: string): Promise<void> {
  const wasm = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  await copyFile(wasm, join(folder, 'sqlite3.wasm'));
}
