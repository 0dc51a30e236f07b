const TALENTS = [
  'roots,forest,Roots,1,0,,,1',
  'bark,forest,Bark,0,1,roots,warden,1',
  'sap,forest,Sap,2,1,roots,novice,1',
  'crown,forest,Crown,1,2,bark|sap,,3',
  'wave,sea,Wave,0,0,,,1',
];
const COSTS = ['roots,materials:ore,4', 'bark,materials:ore,8', 'sap,materials:wood,20', 'crown,materials:gem,1'];

const csv = (header: string, rows: string[]): string => `${[header, ...rows].join('\n')}\n`;

/** A small pack source for the planners' tests. `trimmed` is an update without Crown, the gem and the Moss Egg. */
export function plannerPack({ trimmed = false } = {}): Record<string, string> {
  const kept = (rows: string[]): string[] => rows.filter((row) => !trimmed || !/^(crown|gem|moss),/.test(row));
  return {
    'pack.json': JSON.stringify({ id: 'planners', name: 'Planners', version: trimmed ? '2' : '1' }),
    'elements.csv': csv('id,name', ['fire,Fire']),
    'creatures.csv': csv('id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd', [
      'cindle,1,Cindle,fire,45,60,40,70,50,65',
      'jotunn,2,Jötunn,fire,55,45,60,55,65,40',
    ]),
    'eggs.csv': csv(
      'id,name,pats_per_day,pod_effects',
      kept(['ember,Ember Egg,2,Pods change nothing.', 'moss,Moss Egg,,']),
    ),
    'hatches.csv': csv('egg,creature,weight', kept(['ember,cindle,3', 'ember,jotunn,1', 'moss,cindle,1'])),
    'titles.csv': csv('id,name,rank', ['warden,Warden,10', 'novice,Novice,2']),
    'talent_trees.csv': csv('id,name', ['forest,Forest', 'sea,Sea']),
    'talents.csv': csv('id,tree,name,x,y,requires,title,points', kept(TALENTS)),
    'talent_costs.csv': csv('talent,item,quantity', kept(COSTS)),
    'entries/materials.csv': csv('id,name', kept(['ore,Ore', 'wood,Wood', 'gem,Gem'])),
    'entries/shops.csv': csv('id,name', ['smithy,Smithy']),
    'shop_stock.csv': csv('shop,item', ['shops:smithy,materials:ore']),
  };
}
