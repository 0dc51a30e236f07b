const STAT_COLUMNS = 'hp,atk,def,sp_atk,sp_def,spd';

/** Small enough to work out by hand: fire beats grass, grass beats water, water beats fire, and nothing beats void. */
export const ARENA_PACK = {
  'pack.json': JSON.stringify({ id: 'arena', name: 'Arena', version: '1' }),
  'elements.csv': 'id,name\nfire,Fire\nwater,Water\ngrass,Grass\nvoid,Void\n',
  'matchups.csv': `attacker,defender,multiplier
fire,grass,2
fire,water,0.5
fire,void,0
water,fire,2
grass,water,2
`,
  'creatures.csv': `id,number,name,elements,${STAT_COLUMNS},catch_rate
torch,1,Torch,fire,80,80,80,80,80,80,0.3
brook,2,Brook,water,50,50,50,50,50,90,0.5
fern,3,Fern,grass,60,60,60,60,60,60,0.5
marsh,4,Marsh,grass|water,40,40,40,40,40,40,0.5
"hol,low",5,Hollow,grass|void,30,30,30,30,30,30,
`,
  'forms.csv': 'id,creature,name,elements,hp\nbrook-boiling,brook,Boiling,fire,20\n',
  'skills.csv': `id,name,element,power
flare,Flare,fire,40
splash,Splash,water,40
vine,Vine,grass,40
drizzle,Drizzle,water,0
`,
  'learnsets.csv': `creature,skill,level
torch,flare,1
torch,splash,55
brook,splash,1
fern,vine,1
marsh,vine,1
"hol,low",drizzle,1
`,
  'pods.csv': 'id,name,multiplier,guaranteed\nplain,Plain Pod,1,\nnet,Net Pod,2,\ncrown,Crown Pod,,yes\n',
  'pod_bonuses.csv': 'pod,bonus,element\nnet,0.5,water\n',
  'activities.csv': 'id,name,multiplier\nidle,Idle,1\nfleeing,Fleeing,0.5\n',
};

const withoutLines = (table: string, start: string): string => table.replaceAll(new RegExp(`^${start}.*\n`, 'gm'), '');

/** The next version, which has lost Torch. */
export const ARENA_PACK_WITHOUT_TORCH = {
  ...ARENA_PACK,
  'pack.json': JSON.stringify({ id: 'arena', name: 'Arena', version: '2' }),
  'creatures.csv': withoutLines(ARENA_PACK['creatures.csv'], 'torch'),
  'learnsets.csv': withoutLines(ARENA_PACK['learnsets.csv'], 'torch'),
};

const RING = Array.from({ length: 18 }, (_, index) => index + 1);

/** Eighteen elements in a ring, each 1.6× against the next. It has no stat formula, catch rates or learn levels. */
export const RING_PACK = {
  'pack.json': JSON.stringify({
    id: 'ring',
    name: 'Ring',
    version: '1',
    rules: {
      stats: false,
      superEffective: 1.6,
      catch: {
        maxChance: 1,
        hpCurve: [
          [0, 1.5],
          [10, 1.26],
          [100, 0.75],
        ],
      },
    },
  }),
  'elements.csv': ['id,name', ...RING.map((n) => `e${n},Hue ${n}`)].join('\n'),
  'matchups.csv': ['attacker,defender,multiplier', ...RING.map((n) => `e${n},e${(n % 18) + 1},1.6`)].join('\n'),
  'creatures.csv': `id,number,name,elements,${STAT_COLUMNS}\nglim,1,Glim,e1,50,50,50,50,50,50\n`,
  'skills.csv': 'id,name,element,power\nray,Ray,e1,40\n',
  'learnsets.csv': 'creature,skill\nglim,ray\n',
  'pods.csv': 'id,name,multiplier\nplain,Plain Pod,1\nfine,Fine Pod,1.5\n',
};
