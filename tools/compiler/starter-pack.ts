import { mkdir, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { foldWords } from '@/schema/fold';
import { PACK_FILE } from './source/pack-json';
import { labelFor } from './source/spelling';
import type { TableName } from './source/tables';

const TABLES: Record<TableName | `entries/${string}`, string> = {
  elements: `id,name,color
fire,Fire,#ee6a3c
water,Water,#3f8fe8
grass,Grass,#57b04c`,
  matchups: `attacker,defender,multiplier
fire,grass,2
fire,water,0.5
water,fire,2
water,grass,0.5
grass,water,2
grass,fire,0.5`,
  creatures: `id,number,link_code,name,elements,hp,atk,def,sp_atk,sp_def,spd,catch_rate,evolves_from,evolution_condition,traits,regions,description,icon,temper
kindlet,1,1,Kindlet,fire,45,60,40,70,50,65,35%,,,warm-coat,fern-hollow,Naps in cold hearths until they are warm again.,icons/kindlet.svg,Curious
blazelet,2,2,Blazelet,fire,70,85,60,100,70,90,15%,kindlet,Reach level 18,warm-coat,fern-hollow,Its footprints glow until morning.,icons/blazelet.svg,Bold
reedling,3,3,Reedling,water|grass,60,45,65,55,70,40,40%,,,,fern-hollow|reed-shore,Stands very still and hopes to pass for a plant.,icons/reedling.svg,Shy`,
  forms: `id,creature,name,elements,hp,atk,def,sp_atk,sp_def,spd
kindlet-shore,kindlet,Shore Form,fire|water,55,,,,,`,
  skills: `id,name,element,power,description
spark-hop,Spark Hop,fire,40,Leaps at the target in a shower of sparks.
reed-whip,Reed Whip,grass,45,Lashes out with a wet reed.
curl-up,Curl Up,,,Takes less damage for a moment.`,
  learnsets: `creature,skill,level
kindlet,spark-hop,1
kindlet,curl-up,6
blazelet,spark-hop,1
reedling,reed-whip,1`,
  traits: `id,name,description
warm-coat,Warm Coat,Cannot be frozen.`,
  regions: `id,name,description
fern-hollow,Fern Hollow,The wooded west of the island.
reed-shore,Reed Shore,Shallows and mudflats in the east.`,
  pods: `id,name,multiplier,guaranteed
plain-pod,Plain Pod,1,
tide-pod,Tide Pod,1.2,
crown-pod,Crown Pod,,yes`,
  pod_bonuses: `pod,bonus,activity,element
tide-pod,50%,,water`,
  activities: `id,name,multiplier
idle,Idle,1
sleeping,Sleeping,1.5
fleeing,Fleeing,0.7`,
  eggs: `id,name,pats_per_day,pod_effects
speckled-egg,Speckled Egg,3,The pod makes no difference to what hatches.`,
  hatches: `egg,creature,weight
speckled-egg,kindlet,1
speckled-egg,reedling,3`,
  titles: `id,name,rank
rambler,Rambler,1
pathfinder,Pathfinder,2`,
  talent_trees: `id,name,description
fieldcraft,Fieldcraft,Getting around and finding things.`,
  talents: `id,tree,link_code,name,x,y,requires,title,points,description
keen-eye,fieldcraft,1,Keen Eye,1,0,,,1,Gathering spots glint from further away.
soft-step,fieldcraft,2,Soft Step,0,1,keen-eye,rambler,1,Sleeping creatures stay asleep.
long-throw,fieldcraft,3,Long Throw,2,1,keen-eye,pathfinder,2,Pods fly further.`,
  talent_costs: `talent,item,quantity
keen-eye,materials:copper-ore,3
soft-step,materials:river-pearl,1
long-throw,materials:copper-ore,8`,
  maps: `id,name,image,left,right,top,bottom
island,The Island,maps/island.svg,-500,500,500,-500`,
  map_labels: `map,name,x,y,region
island,Fern Hollow,-170,120,fern-hollow
island,Reed Shore,220,-130,reed-shore`,
  markers: `id,map,type,name,x,y,region,entry,drops,respawn,level
chest-1,island,chest,Mossy chest,-220,40,fern-hollow,,mossy-chest,never,
vein-1,island,gather,Copper vein,-90,210,fern-hollow,materials:copper-ore,copper-vein,15m,
alpha-1,island,alpha,Alpha Blazelet,-40,60,fern-hollow,creatures:blazelet,,daily,24
spawn-1,island,spawn,Reedling,270,-60,reed-shore,creatures:reedling,,,5
npc-1,island,npc,Odile,90,-170,reed-shore,npcs:odile,,,
quest-1,island,quest,A Light for the Jetty,160,-210,reed-shore,quests:jetty-light,,,
travel-1,island,travel,Old Jetty,10,-260,reed-shore,,,,`,
  drops: `table,item,group,min,max,weight
mossy-chest,materials:shell-coin,,20,40,
mossy-chest,pods:tide-pod,prize,1,,3
mossy-chest,materials:river-pearl,prize,1,,1
copper-vein,materials:copper-ore,,1,3,`,
  shop_stock: `shop,item,quantity,price,currency
npcs:odile,pods:plain-pod,5,30,materials:shell-coin`,
  rewards: `entry,item,quantity
quests:jetty-light,materials:river-pearl,2`,
  requirements: `entry,item,quantity
quests:jetty-light,materials:copper-ore,4`,
  'entries/materials': `id,name,description,rarity
copper-ore,Copper Ore,"Soft, green-streaked and easy to smelt.",Common
river-pearl,River Pearl,Found where fresh water meets the sea.,Rare
shell-coin,Shell Coin,The island's money.,Common`,
  'entries/npcs': `id,name,description,home
odile,Odile,Keeps the jetty and sells pods.,regions:reed-shore`,
  'entries/quests': `id,name,description,given_by,related
jetty-light,A Light for the Jetty,Bring Odile copper for a new lamp.,npcs:odile,regions:reed-shore`,
};

function svg(size: number, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
}

function portrait(color: string, earTop: number): string {
  return svg(
    256,
    `<path d="M22 46 26 ${earTop} 46 32h8l20 ${earTop - 32} 4 ${46 - earTop}z" fill="${color}"/>` +
      `<ellipse cx="50" cy="58" rx="33" ry="29" fill="${color}"/>` +
      '<g fill="#1d1b2e"><circle cx="38" cy="56" r="4"/><circle cx="62" cy="56" r="4"/><path d="M45 66h10l-5 6z"/></g>',
  );
}

const IMAGES = {
  'icons/kindlet.svg': portrait('#f29a5c', 18),
  'icons/blazelet.svg': portrait('#e2552b', 6),
  'icons/reedling.svg': portrait('#5dbb9a', 28),
  'maps/island.svg': svg(
    1024,
    '<rect width="100" height="100" fill="#2f6690"/>' +
      '<path d="M16 42Q18 18 44 20T76 38 86 64Q78 84 50 82T16 42" fill="#e4d5a3"/>' +
      '<path d="M20 42Q22 22 43 24T66 42 54 68Q24 70 20 42" fill="#6fa35c"/>',
  ),
};

/** Writes a small pack that uses every table. */
export async function writeStarterPack(folder: string): Promise<void> {
  const id = foldWords(basename(resolve(folder))).join('-') || 'my-pack';
  const settings = {
    id,
    name: labelFor(id.replaceAll('-', ' ')),
    version: '1.0.0',
    sample: true,
    credits: [],
    categories: [{ id: 'npcs', name: 'NPCs' }],
    rules: {},
  };
  const files = {
    [PACK_FILE]: JSON.stringify(settings, null, 2),
    ...Object.fromEntries(Object.entries(TABLES).map(([table, rows]) => [`${table}.csv`, rows])),
    ...IMAGES,
  };
  for (const [path, text] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), `${text}\n`);
  }
}
