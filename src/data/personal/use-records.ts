import { randomUUID } from 'expo-crypto';
import { type Atom, atom, useAtomValue } from 'jotai';
import { useCallback, useMemo } from 'react';
import { shownPackAtom } from '@/data/content/shown-pack';
import type { Preference, RecordKind } from '@/schema/personal/record-kind';
import { APP_SCOPE } from '@/schema/personal/tables';
import { personalStoreAtom, usePersonalStore } from './open-personal';
import type { PersonalStore } from './personal-store';
import type { Collection } from './record-changes';

/**
 * Each change shows at once and resolves to whether it was saved. The shell tells the player of a failure, so a
 * caller awaits only to report success.
 */
export interface RecordWriter<Value> {
  put: (id: string, value: Value) => Promise<boolean>;
  putAll: (records: Iterable<readonly [id: string, value: Value]>) => Promise<boolean>;
  /**
   * Prefer this to `put` for an edit: it builds on what another tab wrote. `next` must be pure, as it runs once on
   * the value in memory and once on the stored one. Undefined stands for no record.
   */
  update: (id: string, next: (current: Value | undefined) => Value | undefined) => Promise<boolean>;
  remove: (ids: readonly string[]) => Promise<boolean>;
  /** The records as they are now, for a handler that outlives its render, such as an Undo. */
  read: () => ReadonlyMap<string, Value>;
}

const PREFERENCE_ID = '';

export const newRecordId: () => string = randomUUID;

function useCollection({ name, scope }: RecordKind<unknown>): Collection {
  const installedId = useAtomValue(shownPackAtom)?.catalog.pack.id;
  const packId = scope === 'app' ? APP_SCOPE : installedId;
  if (packId === undefined) throw new Error('No game data is installed.');
  return useMemo(() => ({ packId, kind: name }), [packId, name]);
}

/** Through an atom, a change made in a transition is rendered in the background. An external store's never is. */
function atomFollowing(store: PersonalStore | null, collection: Collection): Atom<ReadonlyMap<string, unknown>> {
  if (store === null) return atom(new Map());
  const records = atom(store.read(collection));
  records.onMount = (set) => {
    const follow = (): void => set(store.read(collection));
    follow();
    return store.subscribe(follow);
  };
  return records;
}

/** By id, in no set order: sort by a field of the record. None while the store opens, which only the Dex sees. */
export function useRecords<Value>(kind: RecordKind<Value>): ReadonlyMap<string, Value> {
  const store = useAtomValue(personalStoreAtom);
  const collection = useCollection(kind);
  const records = useMemo(() => atomFollowing(store, collection), [store, collection]);
  return useAtomValue(records) as ReadonlyMap<string, Value>;
}

export function useRecordWriter<Value>(kind: RecordKind<Value>): RecordWriter<Value> {
  const store = usePersonalStore();
  const collection = useCollection(kind);
  return useMemo(() => {
    // One record that breaks its schema would make every later backup impossible to import.
    const check = (value: unknown): void => {
      if (!kind.schema.safeParse(value).success) throw new Error(`It does not fit the limits for ${kind.label}.`);
    };
    const write = (
      ids: readonly string[],
      next: (current: Value | undefined, id: string) => Value | undefined,
    ): Promise<boolean> =>
      store.write({ ...collection, ids, next: (current, id) => next(current as Value | undefined, id), check });
    return {
      put: (id, value) => write([id], () => value),
      putAll: (records) => {
        const values = new Map(records);
        return write([...values.keys()], (_, id) => values.get(id));
      },
      update: (id, next) => write([id], next),
      remove: (ids) => write(ids, () => undefined),
      read: () => store.read(collection) as ReadonlyMap<string, Value>,
    };
  }, [store, collection, kind]);
}

export type SetPreference<Value> = (next: Value | ((current: Value) => Value)) => void;

/** Like `useState`, but saved. A function must be pure. */
export function usePreference<Value>(preference: Preference<Value>): [Value, SetPreference<Value>] {
  const stored = useRecords(preference).get(PREFERENCE_ID);
  const writer = useRecordWriter(preference);
  const set = useCallback<SetPreference<Value>>(
    (next) =>
      void writer.update(PREFERENCE_ID, (current = preference.fallback) =>
        next instanceof Function ? next(current) : next,
      ),
    [writer, preference],
  );
  return [stored === undefined ? preference.fallback : stored, set];
}
