import { isEqual } from 'es-toolkit/predicate';
import { startTransition, useMemo } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { newRecordId, usePreference, useRecords, useRecordWriter } from '@/data/personal/use-records';
import { fitSlots, undoSlots } from '@/rules/team-slots';
import {
  NEW_TEAM_ID,
  openTeamPreference,
  teamDraftRecords,
  teamRecords,
  type TeamSlots,
} from '@/schema/personal/battle';
import { formatCount } from '@/ui/format';
import { offerUndo, showToast } from '@/ui/toast';

const NO_SLOTS: TeamSlots = [];

export interface OpenTeam {
  id: string;
  /** Null until it is saved. */
  name: string | null;
  slots: TeamSlots;
  hasChanges: boolean;
  open: (id: string) => void;
  /** `next` must be pure. */
  edit: (next: (slots: TeamSlots) => TeamSlots) => void;
  /** The same, for a change that takes something away. */
  editWithUndo: (message: string, next: (slots: TeamSlots) => TeamSlots) => void;
  discardChanges: () => void;
  save: (name: string) => Promise<boolean>;
  rename: (name: string) => void;
  remove: () => void;
}

/** Stores a new team and opens it. */
export function useCreateTeam(): (team: { name: string; slots: TeamSlots }) => Promise<boolean> {
  const teams = useRecordWriter(teamRecords);
  const [, open] = usePreference(openTeamPreference);
  return ({ name, slots }) => {
    const id = newRecordId();
    open(id);
    return teams.put(id, { name, slots, updatedAt: Date.now() });
  };
}

/** The team on the screen. Edits go to its draft, which is stored at once and so outlives the app. */
export function useOpenTeam(): OpenTeam {
  const { teamSize } = useCatalog().pack.rules;
  const [openId, open] = usePreference(openTeamPreference);
  const saved = useRecords(teamRecords).get(openId);
  const id = saved ? openId : NEW_TEAM_ID;
  const draft = useRecords(teamDraftRecords).get(id);
  const teams = useRecordWriter(teamRecords);
  const drafts = useRecordWriter(teamDraftRecords);
  const create = useCreateTeam();
  const savedSlots = useMemo(() => fitSlots(saved?.slots ?? NO_SLOTS, teamSize), [saved?.slots, teamSize]);
  const slots = useMemo(() => (draft ? fitSlots(draft, teamSize) : savedSlots), [draft, savedSlots, teamSize]);

  const edit: OpenTeam['edit'] = (next) =>
    void drafts.update(id, (current = savedSlots) => {
      const edited = fitSlots(next(fitSlots(current, teamSize)), teamSize);
      return isEqual(edited, savedSlots) ? undefined : edited;
    });
  const editWithUndo: OpenTeam['editWithUndo'] = (message, next) => {
    const slotsNow = (): TeamSlots => fitSlots(drafts.read().get(id) ?? savedSlots, teamSize);
    const before = slotsNow();
    startTransition(() => edit(next));
    const after = slotsNow();
    offerUndo(message, () => {
      const { leftOut } = undoSlots(before, after, slotsNow());
      startTransition(() => edit((now) => undoSlots(before, after, now).slots));
      if (leftOut === 0) return;
      showToast({ message: `The team has filled up since, so ${formatCount(leftOut, 'creature')} could not return.` });
    });
  };
  return {
    id,
    name: saved?.name ?? null,
    slots,
    hasChanges: draft !== undefined,
    open,
    edit,
    editWithUndo,
    discardChanges: () => editWithUndo(saved ? 'Changes discarded' : 'Team cleared', () => savedSlots),
    save: (name) => {
      void drafts.remove([id]);
      return saved ? teams.put(id, { name, slots, updatedAt: Date.now() }) : create({ name, slots });
    },
    rename: (name) => {
      const updatedAt = Date.now();
      void teams.update(id, (team) => team && { ...team, name, updatedAt });
    },
    remove: () => {
      if (!saved) return;
      void teams.remove([id]);
      void drafts.remove([id]);
      offerUndo(`Deleted “${saved.name}”`, () => {
        void teams.update(id, (current = saved) => current);
        void drafts.update(id, (current = draft) => current);
        open(id);
      });
    },
  };
}
