// Writes what a later release of the web app looks like: every script under a new name, and none of the old ones.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { listFiles } from '@tools/server/list-files';
import { writeServiceWorker } from '@tools/web/write-service-worker';
import { WEB_APP_FOLDER } from '@tools/workspace/folders';

const folder = process.argv[2]!;
const renameScripts = (text: string): string => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');

for (const path of listFiles(WEB_APP_FOLDER).filter((file) => !/^sw\.js|\.(br|gz)$/.test(file))) {
  const content = readFileSync(join(WEB_APP_FOLDER, path));
  const target = join(folder, renameScripts(path));
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(target, /\.(html|js)$/.test(path) ? renameScripts(content.toString()) : content);
}
void writeServiceWorker(folder);
