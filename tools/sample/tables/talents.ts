import { rarityAt, REGIONS } from '../lore/regions';
import { TALENT_TREES, TITLES } from '../lore/talents';
import { nth } from '../random';
import type { Entry, Realm } from '../realm';
import { slug } from '../text';
import type { Materials } from './materials';

/** Room for each tree to grow without moving the link codes of the next. */
const CODES_PER_TREE = 40;
const FIRST_GATED_ROW = 2;

export function addTitles(realm: Realm): Entry[] {
  return TITLES.map(({ name, description }, index) =>
    realm.add('titles', name, {
      rank: index + 1,
      description,
      icon: realm.badge('laurel-crown', rarityAt(index * 9).color),
    }),
  );
}

export function addTalents(realm: Realm, titles: Entry[], materials: Materials): void {
  const random = realm.random('talents');
  TALENT_TREES.forEach((tree, treeIndex) => {
    const treeId = slug(tree.name);
    realm.source.addRow('talent_trees', { id: treeId, name: tree.name, description: tree.description });
    const idAt = new Map(tree.talents.map(({ place, name }) => [place, slug(name)]));

    tree.talents.forEach(({ place, after, name, glyph, description }, index) => {
      const [y = 0, x = 0] = place.split(' ').map(Number);
      const parents = after.split(' ').filter(Boolean);
      const isCapstone = index === tree.talents.length - 1;
      const titleIndex = Math.floor((y - FIRST_GATED_ROW) * 0.75);
      const talent = realm.add('talents', name, {
        tree: treeId,
        x,
        y,
        requires: parents.map((column) => idAt.get(`${y - 1} ${column}`) ?? column),
        title: titles[titleIndex]?.id,
        points: isCapstone ? 3 : Math.max(parents.length, 1),
        link_code: treeIndex * CODES_PER_TREE + index + 1,
        description,
        icon: realm.badge(glyph, tree.color),
      });

      // Deeper rows ask for the goods of harsher regions.
      const { ore, log, herb, flower, roughGem } = materials.of(nth(REGIONS, Math.floor(y * 1.5) + random.int(0, 1)));
      const costs: [Entry, number][] = [
        [nth([herb, log, ore], treeIndex + index + 2), 4 + y * 2 + random.int(0, 2) * 2],
        [y < 4 ? flower : roughGem, 2 + Math.floor(y / 3)],
      ];
      if (parents.length > 1 && y > 2) costs.push([materials.guildSeal, Math.ceil(y / 4)]);
      if (isCapstone) costs.push([materials.mentorsLetter, 1]);
      for (const [item, quantity] of costs) {
        realm.source.addRow('talent_costs', { talent: talent.id, item: item.key, quantity });
      }
    });
  });
}
