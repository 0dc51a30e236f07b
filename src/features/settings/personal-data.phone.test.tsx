import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { scratchFolder } from '@test/packs';
import { phone, renderApp, restartApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { PACKS_DIRECTORY } from '@/platform/pack-layout';

const BACKUP = resolve('test/fixtures/personal/v1.json');

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const recordsIn = (path) => JSON.parse(readFileSync(path, 'utf8')).records;

async function importBackup(path) {
  phone().picked = path;
  await press('Import a backup');
  await press(/^Import \d+ records$/);
  await screen.findByText(/^Imported/);
}

/** iOS hands the file to the share sheet; Android writes it into a folder that the player picks. */
async function exportBackup() {
  const folder = scratchFolder();
  phone().picked = folder;
  jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
    writeFileSync(join(folder, 'shared.json'), readFileSync(fileURLToPath(url)));
    return { action: Share.sharedAction };
  });
  await press('Export a backup');
  await screen.findByText(/^Exported/);
  return join(folder, readdirSync(folder)[0]);
}

test('acceptance check 12: clearing removes every record and keeps the game data; the export restores them', async () => {
  // On any later game day, the app would clear the backup's pats.
  jest.setSystemTime(new Date(JSON.parse(readFileSync(BACKUP, 'utf8')).exportedAt));
  await renderApp('/settings');
  await importBackup(BACKUP);
  const exported = await exportBackup();
  expect(recordsIn(exported)).toEqual(recordsIn(BACKUP));

  await press('Clear personal data');
  await press('Clear everything');
  await screen.findByText('Personal data cleared');
  await restartApp('/');
  expect(await screen.findByText('97 creatures')).toBeOnTheScreen();
  await restartApp('/settings');
  expect(recordsIn(await exportBackup())).toEqual([]);

  await importBackup(exported);
  await restartApp('/teams');
  expect((await screen.findAllByText('Alpha hunters'))[0]).toBeOnTheScreen();
  expect(phone().requests).toEqual([]);
});

test('player case: with personal data but no bundle, first load comes first and the records then show whole', async () => {
  await renderApp('/settings');
  await importBackup(BACKUP);
  rmSync(join(phone().documents, PACKS_DIRECTORY), { recursive: true });
  await restartApp('/teams');
  expect(await screen.findByRole('button', { name: /^Slot 1: .*Sylvarch/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Removed in update/)).toBeNull();
});

test('a file past the size limit is refused', async () => {
  await renderApp('/settings');
  const huge = join(scratchFolder(), 'huge.json');
  writeFileSync(huge, '');
  truncateSync(huge, 60_000_000);
  phone().picked = huge;
  await press('Import a backup');
  expect(await screen.findByText(/This file has 60.0 MB, and a backup may have 50.0 MB/)).toBeOnTheScreen();
});
