import { drawEmblem } from '../art/emblems';
import { drawPod } from '../art/trinkets';
import { ELEMENT_IDS, ELEMENTS } from '../lore/elements';
import { rarityAt, REGIONS } from '../lore/regions';
import { HEISTS } from '../maps/heists';
import { nth } from '../random';
import type { Entry, Realm } from '../realm';
import { list, sheet, slug } from '../text';

const ACTIVITIES = { Idle: 1, Eating: 1.25, Sleeping: 1.8, Stunned: 1.5, Alert: 0.9, Fighting: 0.8, Fleeing: 0.6 };

// A bonus is `amount activity element`, with `-` for any. The guaranteed pod comes last.
const PODS = sheet(
  ['name', 'multiplier', 'color', 'glyph', 'bonuses', 'description'],
  `
Basic Pod; 1; #d9955a; acorn; ; A hollowed seed case with a brass hinge. Every tamer's first.
Sturdy Pod; 1.5; #5d9be8; round-shield; ; Banded with iron, so that it takes more than a tantrum to open.
Prime Pod; 2; #f0b429; crown; ; Lined with silk. Most creatures are in no hurry to leave.
Dream Pod; 1; #b79cf2; night-sleep; 1.5 sleeping -; Opens without a sound, and works best on a sleeper.
Snare Pod; 1.1; #e8695f; fishing-net; 1.2 fleeing -, 0.4 fighting -; Trails a weighted net that tangles anything on the run.
Picnic Pod; 1.1; #8fce5a; shiny-apple; 0.8 eating -, 0.5 - leaf; Smells of apples. Hungry creatures and Leaf creatures climb right in.
Reef Pod; 1.2; #35bfc9; water-drop; 1 - tide, 0.5 - frost; Holds a cupful of cold sea for Tide and Frost creatures.
Kiln Pod; 1.2; #f2683c; small-fire; 1 - flame, 0.5 - stone; Fired clay that stays warm for Flame and Stone creatures.
Storm Pod; 1.2; #7f8fb8; focused-lightning; 0.8 - spark, 0.8 - gale; A copper coil inside gives Spark and Gale creatures something to chase.
Moon Pod; 1.2; #6a55c9; moon; 0.7 - shade, 1 sleeping shade; Darker inside than out. A sleeping Shade creature never notices the move.
Star Pod; ; #f58fc0; round-star; ; Cut from the fallen star. It has never been known to fail.
`,
);

export function addElements({ source }: Realm): void {
  for (const id of ELEMENT_IDS) {
    const { name, color, against } = ELEMENTS[id];
    const icon = source.addFile(`icons/elements/${id}.svg`, () => drawEmblem(id));
    source.addRow('elements', { id, name, color, icon });
    for (const [defender, multiplier] of Object.entries(against)) {
      source.addRow('matchups', { attacker: id, defender, multiplier });
    }
  }
}

export function addRegions(realm: Realm): void {
  for (const { name, description, level, towns, landmarks } of REGIONS) {
    realm.add('regions', name, {
      description,
      icon: realm.badge('treasure-map', rarityAt(level).color),
      'Suggested level': level,
      Towns: towns.join(', '),
      Landmarks: landmarks.join(', '),
    });
  }
  for (const { name, description, level } of HEISTS) {
    realm.add('regions', name, { description, icon: realm.badge('domino-mask', '#e8695f'), 'Suggested level': level });
  }
}

export interface Pods {
  ordinary: Entry[];
  guaranteed: Entry;
}

export function addCatching(realm: Realm): Pods {
  const { source } = realm;
  for (const [name, multiplier] of Object.entries(ACTIVITIES)) {
    source.addRow('activities', { id: slug(name), name, multiplier });
  }
  const pods = PODS.map(({ name, multiplier, color, glyph, bonuses, description }) => {
    const icon = source.addFile(`icons/pods/${slug(name)}.svg`, () => drawPod(color, glyph));
    const pod = realm.add('pods', name, { multiplier, guaranteed: multiplier ? '' : 'true', description, icon });
    for (const text of list(bonuses)) {
      const [bonus, activity, element] = text.split(' ').map((word) => (word === '-' ? '' : word));
      source.addRow('pod_bonuses', { pod: pod.id, bonus, activity, element });
    }
    return pod;
  });
  return { ordinary: pods.slice(0, -1), guaranteed: nth(pods, pods.length - 1) };
}
