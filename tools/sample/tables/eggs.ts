import { drawEgg, EGG_PATTERNS } from '../art/trinkets';
import { ELEMENT_IDS, ELEMENTS } from '../lore/elements';
import { REGIONS } from '../lore/regions';
import { nth } from '../random';
import type { Entry, Realm } from '../realm';
import { list, slug } from '../text';
import type { Creature } from './creatures';

export interface Egg extends Entry {
  /** Where it is found, when that is one place. */
  regionId: string | undefined;
}

interface Clutch {
  name: string;
  hatches: Creature[];
  description: string;
  regionId?: string;
}

const SHELLS = list('Speckled, Striped, Marbled, Starry');
const FESTIVALS = list(`Lantern Night, Harvest Fair, Midwinter, First Thaw, Regatta, Kite Day, Comet Watch, Masquerade,
  Founders' Day, Midsummer`);

const POD_EFFECTS = [
  'None. The pod used for hatching changes neither the odds nor the hatchling.',
  'A {Sturdy|Prime} Pod gives the hatchling +{1|2|3} potential. The odds stay the same.',
  'Resting in a Dream Pod overnight counts as one pat. Other pods do nothing.',
  'A Prime Pod shortens hatching by {one day|two days}. No pod changes what hatches.',
  "A pod that suits the hatchling's element starts it at level {3|5}. The odds stay the same.",
];

/** Nine elements by four shells, two per region, one per festival, and the rest for single lines. */
export function addEggs(realm: Realm, creatures: Creature[]): Egg[] {
  const random = realm.random('eggs');
  const young = creatures.filter(({ species }) => !species.parent && species.stage < 3);
  const byElement = ELEMENT_IDS.flatMap((element) =>
    SHELLS.map((shell, grade): Clutch => {
      const kin = creatures.filter(({ species }) => species.elements.includes(element) && species.stage <= grade);
      return {
        name: `${shell} ${ELEMENTS[element].name} Egg`,
        hatches: random.sample(kin, 3 + grade),
        description: random.phrase(
          `Hold it to your ear and you can hear ${ELEMENTS[element].stuff}.`,
          `The ${shell.toLowerCase()} shell {shifts|brightens} when a ${ELEMENTS[element].name} creature walks by.`,
          `Breeders pack it in {straw|wool|sand}, on account of the ${ELEMENTS[element].stuff}.`,
        ),
      };
    }),
  );
  const byRegion = REGIONS.flatMap((region) =>
    region.towns.map((town): Clutch => {
      const locals = creatures.filter(({ species }) => species.family.regionIds.includes(region.id));
      return {
        name: `${town} Egg`,
        hatches: random.sample(
          locals.filter(({ species }) => species.stage < 2),
          random.int(3, 5),
        ),
        description: random.phrase(
          `Found in nests of ${region.goods.herb} on the way to ${town}.`,
          `The children of ${town} {paint|name|bet on} these while they wait for them to hatch.`,
          `Laid near the ${random.pick(region.landmarks)}, and {warm|restless|heavier than it looks}.`,
        ),
        regionId: region.id,
      };
    }),
  );
  const byFestival = FESTIVALS.map((festival): Clutch => ({
    name: `${festival} Egg`,
    hatches: random.sample(young, 6),
    description: random.phrase(`Handed out {with a ribbon on|as a prize|at the closing dance} during ${festival}.`),
  }));
  const byLine = [...young.slice(0, 20), ...creatures.filter(({ species }) => species.stage === 3)].map(
    (creature): Clutch => ({
      name: `${creature.name} Egg`,
      hatches: [creature],
      description: random.phrase(`No surprises here: it {already wobbles|even snores|kicks} like ${creature.name}.`),
    }),
  );

  return [...byElement, ...byRegion, ...byFestival, ...byLine].map(
    ({ name, hatches, description, regionId }, index) => {
      const { elements } = nth(hatches, 0).species;
      const [shell, marks] =
        index < byElement.length
          ? [nth(ELEMENT_IDS, Math.floor(index / SHELLS.length)), undefined]
          : [nth(elements, 0), nth(hatches, 1).species.elements.at(-1)];
      const pattern = index % (marks ? EGG_PATTERNS.length : SHELLS.length);
      const rarest = Math.max(...hatches.map(({ species }) => species.stage));
      const egg = realm.add('eggs', name, {
        pats_per_day: 3 + rarest + random.int(0, 2),
        pod_effects: random.phrase(...POD_EFFECTS),
        description,
        icon: realm.source.addFile(`icons/eggs/${slug(name)}.svg`, () =>
          drawEgg(ELEMENTS[shell].color, ELEMENTS[marks ?? shell].color, pattern),
        ),
        'Days to hatch': 2 + rarest * 2 + random.int(0, 1),
        'Found in': regionId && `regions:${regionId}`,
      });
      for (const { id, species } of hatches) {
        const weight = nth([10, 4, 2, 1], species.stage) * random.int(2, 5);
        realm.source.addRow('hatches', { egg: egg.id, creature: id, weight });
      }
      return { ...egg, regionId };
    },
  );
}
