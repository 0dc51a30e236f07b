import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { markSaving } from '@/platform/mark-saving';
import { listenToOtherTabs, tellOtherTabs } from '@/platform/other-tabs';
import { openPersonalDatabase } from '@/platform/sqlite';
import { migrate } from './migrations';
import { PersonalStore } from './personal-store';

/** Null until the records are open. */
export const personalStoreAtom = atom<PersonalStore | null>(null);

export async function openPersonalStore(onFailure: (error: unknown) => void): Promise<void> {
  const database = await openPersonalDatabase();
  await migrate(database);
  const store = new PersonalStore(database, { onSaved: () => tellOtherTabs('personal'), onFailure });
  store.subscribe(() => markSaving(store.isSaving()));
  listenToOtherTabs('personal', () => void store.reload().catch(onFailure));
  await store.reload();
  getDefaultStore().set(personalStoreAtom, store);
}

/** The shell shows a screen only once the store is open. */
export function usePersonalStore(): PersonalStore {
  const store = useAtomValue(personalStoreAtom);
  if (store === null) throw new Error('Personal data is not open.');
  return store;
}
