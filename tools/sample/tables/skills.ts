import { ELEMENT_IDS, type ElementId, ELEMENTS } from '../lore/elements';
import { nth } from '../random';
import type { Entry, Realm } from '../realm';
import { sheet } from '../text';

export interface Skill extends Entry {
  element: ElementId | null;
  /** 0 for a skill that does no damage. */
  power: number;
}

// From weakest to strongest. `*` stands for what the element's attacks are made of.
const ATTACKS = sheet(
  ['name', 'kind', 'text'],
  `
Flick; Physical; Flicks a pinch of * at the target.
Nip; Physical; A quick bite with a trace of * behind it.
Dart; Special; Spits a thin needle of *.
Swipe; Physical; Rakes the target and leaves * in the scratch.
Puff; Special; Breathes out a small cloud of *.
Dash; Physical; Darts in ahead of a trail of *, and always strikes first.
Orb; Special; Rolls * into a ball and lobs it over cover.
Lash; Physical; Cracks a long whip of *.
Volley; Special; Three bursts of *, each aimed on its own.
Fang; Physical; Bites down with jaws full of *.
Spiral; Special; Traps the target in a turning column of *.
Hammer; Physical; Leaps, and lands with the full weight of *.
Wave; Special; Sends * rolling over everything ahead.
Lance; Physical; Drives a spear of * through any guard.
Barrage; Special; Rains * on a wide circle for several seconds.
Stampede; Physical; Charges blindly, wrapped in *. The user is hurt too.
Nova; Special; Draws in * and releases it all at once.
Cataclysm; Special; Buries the field in *. The user must rest afterwards.
`,
);

const SUPPORTS = sheet(
  ['name', 'text'],
  `
Veil; Hides behind a curtain of *, halving the next hit.
Trap; Leaves a patch of * for the next foe to step in.
Chant; Calls up * to strengthen the whole team's attacks of this element.
Mantle; Wears * like a coat, which stings whatever touches it.
`,
);

// No element, so that even the ones with power add nothing to a team's coverage.
const PLAIN_SKILLS = sheet(
  ['name', 'power', 'description'],
  `
Bump; 20; Walks into the target on purpose.
Tumble; 35; Curls up and rolls downhill at the foe.
Pounce; 45; A crouch, a wiggle and a leap.
Wallop; 70; No technique at all, but plenty of enthusiasm.
Last Stand; 95; Can be used only when the rest of the team is down.
Catnap; 0; Dozes for a moment and wakes with a third of its HP back.
Puppy Eyes; 0; The target feels too guilty to attack at full strength.
Dig In; 0; Plants its feet and cannot be knocked back.
Rally Cry; 0; Raises the Speed of every ally in earshot.
Play Dead; 0; Wild creatures lose interest and wander off.
Forage; 0; Roots around for a snack or a stray material.
Lullaby; 0; Puts a weakened target to sleep, ready for a pod.
`,
);

export function addSkills(realm: Realm): Skill[] {
  const random = realm.random('skills');
  const elemental = ELEMENT_IDS.flatMap((element): Skill[] => {
    const { words, stuff, ailment, glyph, color } = ELEMENTS[element];
    const shared = { element, icon: realm.badge(glyph, color) };
    const describe = (text: string): string => random.phrase(text.replace('*', stuff));
    const attacks = ATTACKS.map(({ name, kind, text }, rank): Skill => {
      const power = 20 + rank * 6 + random.int(0, 5);
      const effect = random.chance(0.4) ? ` ${random.int(1, 4) * 10}% chance to leave the target ${ailment}.` : '';
      const entry = realm.add('skills', `${nth(words, Math.floor(rank / 3))} ${name}`, {
        ...shared,
        power,
        description: describe(text) + effect,
        Kind: kind,
        Cooldown: `${2 + Math.round(power / 9)} s`,
      });
      return { ...entry, element, power };
    });
    const supports = SUPPORTS.map(({ name, text }, index): Skill => {
      const cells = { ...shared, description: describe(text), Kind: 'Support', Cooldown: `${random.int(3, 6) * 5} s` };
      return { ...realm.add('skills', `${nth(words, index + 1)} ${name}`, cells), element, power: 0 };
    });
    return [...attacks, ...supports];
  });
  const plain = PLAIN_SKILLS.map(({ name, description, ...row }): Skill => {
    const power = Number(row.power);
    const entry = realm.add('skills', name, {
      power: power || undefined,
      description,
      icon: realm.badge('paw-print', '#8d9bb5'),
      Kind: power ? 'Physical' : 'Support',
      Cooldown: `${random.int(3, 12)} s`,
    });
    return { ...entry, element: null, power };
  });
  return [...elemental, ...plain];
}
