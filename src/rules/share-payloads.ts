import { uniq } from 'es-toolkit/array';
import type { ByteReader, ByteWriter } from './share-bytes';
import { type Referable, References } from './share-references';
import { withoutRepeats } from './tiers';

// Payloads hold the pack's ids. What the pack lacks is read as a placeholder id, which is safe to save and to share again.

export interface SharedTierList {
  name: string;
  rows: { label: string; creatureIds: string[] }[];
}

interface SharedTeam {
  name: string;
  /** The sender's pack may have had another team size or level range. */
  slots: ({ creatureId: string; formId: string | null; level: number | null } | null)[];
}

export interface SharedTalentPlan {
  name: string;
  treeId: string;
  /** The sender's pack may have had other prerequisites. */
  nodeIds: string[];
}

/** By the route that opens each. */
export interface Payloads {
  tiers: SharedTierList;
  teams: SharedTeam;
  talents: SharedTalentPlan;
}

export type ShareKind = keyof Payloads;

/** As much of a pack as links refer to. */
export interface LinkPack {
  id: string;
  creatures: readonly (Referable & { forms: readonly Referable[] })[];
  trees: readonly (Referable & { nodes: readonly Referable[] })[];
}

export const LINK_LIMITS = { textLength: 60, tierRows: 30, teamSlots: 64 } as const;

interface PayloadFormat<Payload> {
  /** Part of the released format. */
  kindNumber: number;
  write: (writer: ByteWriter, payload: Payload, pack: LinkPack) => void;
  read: (reader: ByteReader, pack: LinkPack) => Payload;
}

function atMost<Value extends { length: number }>(limit: number, what: string, value: Value): Value {
  if (value.length > limit) throw new RangeError(`A link holds at most ${limit} ${what}.`);
  return value;
}

const shortText = (text: string): string => atMost(LINK_LIMITS.textLength, 'characters in a name', text);

const formsOf = (pack: LinkPack, creatureId: string): References =>
  new References(pack.creatures.find(({ id }) => id === creatureId)?.forms ?? []);

const nodesOf = (pack: LinkPack, treeId: string): References =>
  new References(pack.trees.find(({ id }) => id === treeId)?.nodes ?? []);

const tiers: PayloadFormat<SharedTierList> = {
  kindNumber: 1,
  write(writer, { name, rows }, pack) {
    const creatures = new References(pack.creatures);
    writer.text(shortText(name));
    writer.list(atMost(LINK_LIMITS.tierRows, 'rows', rows), ({ label, creatureIds }) => {
      writer.text(shortText(label));
      writer.list(creatureIds, (id) => creatures.write(writer, id));
    });
  },
  read(reader, pack) {
    const creatures = new References(pack.creatures);
    const name = shortText(reader.text());
    const rows = reader.list(() => ({
      label: shortText(reader.text()),
      creatureIds: reader.list(() => creatures.read(reader)),
    }));
    return { name, rows: withoutRepeats(atMost(LINK_LIMITS.tierRows, 'rows', rows)) };
  },
};

const teams: PayloadFormat<SharedTeam> = {
  kindNumber: 2,
  write(writer, { name, slots }, pack) {
    const creatures = new References(pack.creatures);
    writer.text(shortText(name));
    writer.list(atMost(LINK_LIMITS.teamSlots, 'team members', slots), (slot) => {
      creatures.write(writer, slot?.creatureId ?? null);
      if (!slot) return;
      formsOf(pack, slot.creatureId).write(writer, slot.formId);
      writer.number(slot.level === null ? 0 : slot.level + 1);
    });
  },
  read(reader, pack) {
    const creatures = new References(pack.creatures);
    const name = shortText(reader.text());
    const slots = reader.list(() => {
      const creatureId = creatures.readOptional(reader);
      if (creatureId === null) return null;
      const formId = formsOf(pack, creatureId).readOptional(reader);
      const level = reader.number();
      return { creatureId, formId, level: level === 0 ? null : level - 1 };
    });
    return { name, slots: atMost(LINK_LIMITS.teamSlots, 'team members', slots) };
  },
};

const talents: PayloadFormat<SharedTalentPlan> = {
  kindNumber: 3,
  write(writer, { name, treeId, nodeIds }, pack) {
    const nodes = nodesOf(pack, treeId);
    writer.text(shortText(name));
    new References(pack.trees).write(writer, treeId);
    writer.list(nodeIds, (id) => nodes.write(writer, id));
  },
  read(reader, pack) {
    const name = shortText(reader.text());
    const treeId = new References(pack.trees).read(reader);
    const nodes = nodesOf(pack, treeId);
    return { name, treeId, nodeIds: uniq(reader.list(() => nodes.read(reader))) };
  },
};

export const PAYLOAD_FORMATS: { [Kind in ShareKind]: PayloadFormat<Payloads[Kind]> } = { tiers, teams, talents };
