import { mapValues } from 'es-toolkit/object';
import { drawCreature } from '../art/creatures/draw-creature';
import { ELEMENT_IDS, elementIds, ELEMENTS } from '../lore/elements';
import { FORMS, ROSTER, type Species } from '../lore/roster';
import { nth, type Random } from '../random';
import type { Entry, Realm } from '../realm';
import { list, sheet, slug } from '../text';
import { addSkills, type Skill } from './skills';

export interface Creature extends Entry {
  species: Species;
  regionIds: string[];
}

type Stats = Record<string, number>;

/** Each stat's share of the base total, in percent. */
const BUILDS: Record<string, Stats> = {
  even: { hp: 17, atk: 17, def: 16, sp_atk: 17, sp_def: 16, spd: 17 },
  swift: { hp: 14, atk: 18, def: 12, sp_atk: 17, sp_def: 13, spd: 26 },
  striker: { hp: 16, atk: 24, def: 15, sp_atk: 13, sp_def: 13, spd: 19 },
  bruiser: { hp: 22, atk: 25, def: 19, sp_atk: 10, sp_def: 14, spd: 10 },
  caster: { hp: 15, atk: 11, def: 13, sp_atk: 25, sp_def: 17, spd: 19 },
  sturdy: { hp: 24, atk: 15, def: 17, sp_atk: 16, sp_def: 17, spd: 11 },
  wall: { hp: 19, atk: 18, def: 27, sp_atk: 11, sp_def: 17, spd: 8 },
  warden: { hp: 18, atk: 11, def: 16, sp_atk: 19, sp_def: 24, spd: 12 },
};

const STAGES = [
  { total: 295, catchRate: 0.45, height: 0.4, skills: 7 },
  { total: 410, catchRate: 0.24, height: 1, skills: 9 },
  { total: 515, catchRate: 0.11, height: 1.9, skills: 11 },
  { total: 620, catchRate: 0.03, height: 4.2, skills: 12 },
];

const LAST_LEARN_LEVEL = 55;

const ELEMENT_TRAITS = sheet(
  ['name', 'element', 'description'],
  `
Hot-Headed; flame; Flame skills hit 25% harder below half HP.
Hearth Warmth; flame; Eggs that it sits beside count one extra pat a day.
Slippery; tide; Escapes traps and roots at once.
Rain Dancer; tide; Recovers HP slowly in rain or shallow water.
Green Thumb; leaf; Herbs gathered nearby sometimes yield double.
Deep Roots; leaf; Cannot be knocked back while standing on soil.
Live Wire; spark; Attackers that touch it may be stunned.
Quick Charge; spark; Its first skill in a fight has no cooldown.
Thick Coat; frost; Cannot be chilled, and keeps its rider warm.
Black Ice; frost; Foes that charge at it may slip and fall.
Ore Sense; stone; Points out ore nodes within 40 metres.
Unshakeable; stone; Survives any single hit taken at full HP.
Tailwind; gale; The team glides 15% faster.
Featherfall; gale; Neither it nor its rider is hurt by a fall.
Night Light; light; Lights up caves and keeps timid creatures from fleeing.
Silver Lining; light; Heals an ally a little whenever it is hit hard.
Soft Steps; shade; Sleeping creatures and guards do not hear it.
Bad Omen; shade; Foes that see it enter the fight lose some Attack.
`,
);

const COMMON_TRAITS = sheet(
  ['name', 'description'],
  `
Big Appetite; Food works twice as well and lasts half as long.
Pack Mule; Adds ten slots to the satchel while in the team.
Early Riser; All stats are 5% higher until noon.
Treasure Nose; Whines when an unopened chest is near.
Stubborn; Its stats cannot be lowered by a foe.
Show-Off; Hits harder when another tamer is watching.
Homebody; Works 20% faster at homeland stations.
Light Sleeper; Wakes from sleep in half the time.
Loyal; Steps in front of a hit that would down its tamer.
Scavenger; Sometimes picks up a material after a fight.
Second Wind; Once per fight, recovers a quarter of its HP.
Curious; Earns more experience in a region that is new to it.
`,
);

function rollStats({ family, stage }: Species, random: Random): Stats {
  const total = nth(STAGES, stage).total * random.between(0.94, 1.06);
  return mapValues(BUILDS[family.build] ?? {}, (share) => Math.round((total * share) / 100 + random.between(-4, 4)));
}

/** Mostly its own elements. Only some creatures learn another, late, so that covering all nine takes thought. */
function addLearnset(realm: Realm, creature: Creature, skills: Skill[], random: Random): void {
  const { elements, stage } = creature.species;
  const count = nth(STAGES, stage).skills;
  const strongest = 85 + stage * 20;
  const attacksOf = (element: string): Skill[] =>
    skills.filter((skill) => skill.element === element && skill.power > 0 && skill.power <= strongest);
  const own = elements.flatMap((element) =>
    random.sample(attacksOf(element), Math.ceil((count - 3) / elements.length)),
  );
  const learnt = own.sort((a, b) => a.power - b.power);
  // A support skill of a foreign element looks like coverage, and is not.
  const support = skills.filter((skill) => skill.element !== null && skill.power === 0);
  const plain = skills.filter((skill) => skill.element === null);
  for (const extra of [...random.sample(plain, 2), random.pick(support)]) {
    learnt.splice(random.int(1, learnt.length - 1), 0, extra);
  }
  if (random.chance(stage === 0 ? 0.1 : 0.4)) {
    const foreign = random.pick(ELEMENT_IDS.filter((element) => !elements.includes(element)));
    learnt.splice(-1, 0, random.pick(attacksOf(foreign).slice(-6)));
  }
  const lastLevel = stage >= 2 ? LAST_LEARN_LEVEL : 34 + stage * 12;
  learnt.forEach((skill, index) => {
    const level = 1 + Math.round(((lastLevel - 1) * index) / (learnt.length - 1));
    realm.source.addRow('learnsets', { creature: creature.id, skill: skill.id, level });
  });
}

function addForms(realm: Realm, creature: Creature, stats: Stats): void {
  for (const form of FORMS.filter(({ species }) => species === creature.name)) {
    const fullName = `${creature.name} ${form.name}`;
    const changed = list(form.changes).map((change) => {
      const [stat = '', amount] = change.split(' ');
      return [stat, (stats[stat] ?? 0) + Number(amount)];
    });
    realm.source.addRow('forms', {
      id: realm.id(fullName),
      creature: creature.id,
      name: form.name,
      elements: elementIds(form.elements),
      ...Object.fromEntries(changed),
      icon: realm.source.addFile(`icons/forms/${slug(fullName)}.svg`, () => drawCreature(creature.species, form.name)),
    });
  }
}

/** The young keep to a family's gentler regions and the grown to its harsher ones. */
function homesOf({ family, stage, parent }: Species): string[] {
  if (parent) return family.regionIds.slice(stage === 2 ? -1 : 1);
  return stage === 0 ? family.regionIds.slice(0, 2) : family.regionIds;
}

export function addCreatures(realm: Realm): Creature[] {
  const random = realm.random('creatures');
  const skills = addSkills(realm);
  const elementTraits = ELEMENT_TRAITS.map(({ name, description, ...row }) => {
    const element = nth(elementIds(row.element), 0);
    const icon = realm.badge('sparkles', ELEMENTS[element].color);
    return { ...realm.add('traits', name, { description, icon }), element };
  });
  const commonTraits = COMMON_TRAITS.map(({ name, description }) =>
    realm.add('traits', name, { description, icon: realm.badge('sparkles', '#8d9bb5') }),
  );

  return ROSTER.map((species, index): Creature => {
    const stage = nth(STAGES, species.stage);
    const stats = rollStats(species, random);
    const regionIds = homesOf(species);
    const traits = [
      random.pick(elementTraits.filter(({ element }) => species.elements.includes(element))),
      ...random.sample(commonTraits, species.stage >= 2 ? 2 : 1),
    ];
    const number = realm.index * ROSTER.length + index + 1;
    const entry = realm.add('creatures', species.name, {
      number,
      elements: species.elements,
      ...stats,
      catch_rate: (stage.catchRate * random.between(0.8, 1.2)).toFixed(2),
      evolves_from: species.parent && realm.id(species.parent),
      evolution_condition: species.condition,
      traits: traits.map((trait) => trait.id),
      regions: regionIds,
      description: species.description,
      icon: realm.source.addFile(`icons/creatures/${slug(species.name)}.svg`, () => drawCreature(species)),
      Height: `${(stage.height * random.between(0.7, 1.3)).toFixed(1)} m`,
      Sheds: realm.key('materials', species.family.sheds),
    });
    const creature = { ...entry, species, regionIds };
    addForms(realm, creature, stats);
    addLearnset(realm, creature, skills, random);
    return creature;
  });
}
