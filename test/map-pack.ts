const CHESTS = {
  oak: 'oak,isle,chest,Oak Chest,-500,250,north,,loot,never',
  ash: 'ash,isle,chest,Ash Chest,500,250,north,,loot,never',
  elm: 'elm,isle,chest,Elm Chest,0,-500,,,loot,never',
};

/** One red mark on a blue image, where the Oak Chest stands: a quarter across and three eighths down. */
const IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="2048">
<rect width="100%" height="100%" fill="#0000ff"/><rect x="504" y="760" width="16" height="16" fill="#ff0000"/></svg>`;

interface Variant {
  /** `moved` reorders, moves and renames the chests; `trimmed` lacks the Elm Chest. */
  update?: 'moved' | 'trimmed';
  /** How many more chests to add, in a block. */
  crowd?: number;
}

/** A small pack source for the map's tests. Its y axis points up, and both axes cross zero. */
export function mapPack({ update, crowd = 0 }: Variant = {}): Record<string, string> {
  const chests = {
    first: [CHESTS.oak, CHESTS.ash, CHESTS.elm],
    moved: [CHESTS.elm, CHESTS.ash, 'oak,isle,chest,Old Strongbox,700,-700,north,,loot,never'],
    trimmed: [CHESTS.oak, CHESTS.ash],
  }[update ?? 'first'];
  const more = Array.from(
    { length: crowd },
    (_, n) => `c${n},isle,chest,Crate,${200 + (n % 60)},${600 + Math.floor(n / 60)},,,,never`,
  );
  return {
    'pack.json': JSON.stringify({ id: 'isle', name: 'Isle', version: update ?? 'first' }),
    'elements.csv': 'id,name\nfire,Fire\n',
    'regions.csv': 'id,name\nnorth,North\n',
    'creatures.csv':
      'id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd,regions\ncindle,1,Cindle,fire,45,60,40,70,50,65,north\n',
    'entries/materials.csv': 'id,name\nore,Ore\ngem,Gem\ncoin,Coin\n',
    'maps.csv': 'id,name,image,left,right,top,bottom\nisle,Isle,isle.svg,-1000,1000,1000,-1000\n',
    'isle.svg': IMAGE,
    'drops.csv':
      'table,item,group,min,max,weight\nloot,coin,,10,20,\nloot,gem,rare,1,1,1\nloot,coin,rare,5,5,3\nvein,ore,,2,4,\n',
    'markers.csv': [
      'id,map,type,name,x,y,region,entry,drops,respawn',
      ...chests,
      ...more,
      'vein,isle,gather,Ore Vein,-600,-600,,,vein,15m',
      'den,isle,spawn,Cindle,-200,800,north,creatures:cindle,,',
    ].join('\n'),
  };
}
