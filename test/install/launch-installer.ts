import type { ConfirmSwitch } from '@/data/install/installer';
import type { RecordsTable } from '@/schema/personal/tables';
import { phone } from '../native/phone';

export type Installer = Awaited<ReturnType<typeof launchInstaller>>;

/** Ends the running app and starts its data layer afresh, with no screens and nothing left in memory. */
export async function launchInstaller() {
  phone().endProcess();
  // The libraries' own state is not under test, and loading them again for each launch would take most of the run.
  for (const name of [
    'react-native',
    'kysely',
    'jotai',
    'zod/mini',
    'expo/fetch',
    'expo-file-system',
    'expo-sqlite',
    'expo-asset',
  ]) {
    const library: unknown = require(name);
    jest.doMock(name, () => library);
  }
  jest.resetModules();

  const installer: typeof import('@/data/install/installer') = require('@/data/install/installer');
  const {
    openInstalledPack,
    currentPack,
  }: typeof import('@/data/install/installed-pack') = require('@/data/install/installed-pack');
  const { openPersonalDatabase }: typeof import('@/platform/sqlite') = require('@/platform/sqlite');
  const { pickFile }: typeof import('@/platform/pick-file') = require('@/platform/pick-file');
  const store = (require('jotai') as typeof import('jotai')).getDefaultStore();

  await openInstalledPack();
  // The launch's clean-up runs behind it.
  await require('@/platform/lock').withInstallLock(async () => {});
  const personal = await openPersonalDatabase();
  await require('@/data/personal/migrations').migrate(personal);

  const status = () => store.get(installer.installStatusAtom);
  return {
    ...installer,
    status,
    pack: currentPack,
    update: () => installer.installLatest(async () => false),
    failure() {
      const outcome = status();
      return outcome.state === 'failed' ? outcome.error.message : `No failure: the installer is ${outcome.state}.`;
    },
    async installFile(path: string, confirm?: ConfirmSwitch) {
      phone().picked = path;
      await installer.installFromFile((await pickFile({ extension: '.zip', mimeTypes: [] }))!, confirm);
    },
    saveRecord: (record: RecordsTable) => personal.insertInto('records').values(record).execute(),
    records: () => personal.selectFrom('records').selectAll().execute(),
  };
}
