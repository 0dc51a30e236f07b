import { sheet } from '../text';

export const TITLES = sheet(
  ['name', 'description'],
  `
Novice; Given to anyone who catches a creature and keeps it fed for a week.
Trailhand; For tamers who have lit every waystone in the southern lowlands.
Ranger; The guild's mark of someone who can be sent out alone.
Pathfinder; Earned by crossing the dunes and the fen without a guide.
Warden; Held by those who have calmed an alpha in every region of Verrow.
Duskwalker; For tamers who have been to Duskmere and come back.
Lantern Keeper; The guild has named eleven in three hundred years.
`,
);

// `place` is `row column`; `after` lists the columns of the row above that the talent needs.
const talents = (text: string): Record<'place' | 'after' | 'name' | 'glyph' | 'description', string>[] =>
  sheet(['place', 'after', 'name', 'glyph', 'description'], text);

export const TALENT_TREES = [
  {
    name: 'Tamer',
    description: 'Catch more, and bring out the best in what you catch.',
    color: '#f2683c',
    talents: talents(`
0 2; ; Steady Hand; hand; Your aim no longer drifts while you hold a pod.
1 1; 2; Long Throw; throwing-ball; Pods fly 20% farther.
1 3; 2; Kind Word; hearts; Creatures gain friendship 10% faster.
2 0; 1; Curveball; boomerang; Pods can be bent around cover.
2 1; 1; Quiet Approach; high-grass; Wild creatures notice you 3 metres later.
2 3; 3; Shared Lunch; shiny-apple; Food that you eat also feeds your lead creature.
2 4; 3; Gentle Pat; open-palm; Each pat also raises a hatchling's friendship.
3 0; 0; Pod Recovery; return-arrow; One missed pod in four can be picked up again.
3 2; 1 3; Read the Mood; semi-closed-eye; Shows what a wild creature is about to do.
3 4; 4; Warm Nest; nest-eggs; Carry a second egg.
4 0; 0; Quick Draw; quick-slash; Switch pods without lowering your arm.
4 1; 2; Tracker; footprint; Fresh footprints glow for a minute.
4 3; 2; Battle Bond; crossed-swords; Your lead creature deals 5% more damage.
4 4; 4; Candling; candle-light; Shows the element of an unhatched egg.
5 1; 0 1; Ambush; hidden; The first throw from tall grass never startles.
5 2; 3; Tag Team; body-swapping; Swapping creatures takes half the time.
5 4; 3 4; Proud Parent; chicken; Hatchlings start with one more skill.
6 0; 1; Double Throw; split-arrows; Throw two pods at two targets.
6 1; 1; Night Stalker; night-sleep; Sleeping creatures stay asleep after a miss.
6 2; 2; Field Medic; health-normal; Revive a downed creature once a day.
6 3; 2; War Cry; shouting; The team's cooldowns reset when an alpha appears.
6 4; 4; Nursery; egg-clutch; Carry a third egg.
7 1; 0 1; Alpha Hunter; target-arrows; Alphas show on the compass from twice as far.
7 3; 2 3; Pack Leader; wolf-howl; Benched creatures earn half experience.
7 4; 4; Keen Eye; magnifying-glass; Shows a wild creature's potential.
8 0; 1; Trophy Case; trophy; Alphas shed one more material.
8 2; 1 3; One Mind; brain; Command a skill while riding.
8 4; 3 4; Bloodline; dna2; Hatchlings may inherit a trait.
9 1; 2; Legend Seeker; dragon-head; Legendary creatures no longer flee at first sight.
9 3; 2 4; Perfect Harmony; musical-notes; At full friendship, all stats rise by 5%.
10 2; 1 3; Heart of the Wild; shining-heart; A second creature can walk and fight beside you.
`),
  },
  {
    name: 'Wayfarer',
    description: 'Go farther, climb higher and come home with a fuller satchel.',
    color: '#52c9a5',
    talents: talents(`
0 1; ; Good Boots; boots; Sprinting costs 10% less stamina.
0 3; ; Forager's Eye; herbs-bundle; Herbs glint from farther away.
1 0; 1; Scramble; mountain-climbing; Climb 15% faster.
1 2; 1 3; Trail Sense; trail; Roads and paths restore stamina as you walk.
1 4; 3; Clean Cut; sickle; Herbs sometimes yield one more.
2 0; 0; Sure Grip; grab; Rain no longer makes cliffs slippery.
2 1; 2; Strong Swimmer; swimfins; Swim against river currents.
2 3; 2; Deep Pockets; knapsack; Adds ten satchel slots.
2 4; 4; Prospector; ore; Ore nodes show on the compass.
3 0; 0; Glider; hang-glider; Unfold a glider from any height.
3 1; 1; Pearl Diver; oyster-pearl; Hold your breath twice as long.
3 3; 3; Lockpick; lockpicks; Open silver chests without a key.
3 4; 4; Heavy Swing; war-pick; Ore nodes break in one hit fewer.
4 1; 0 1; Second Breath; lungs; Stamina refills once when it runs out.
4 3; 3 4; Lucky Find; clover; Chests hold 10% more coins.
5 0; 1; Thermal Rider; fluffy-cloud; Gain height over fires and hot sand.
5 2; 1 3; Campcraft; campfire; Pitch a camp anywhere level.
5 4; 3; Gem Cutter's Luck; cut-diamond; Gem seams sometimes yield one more.
6 0; 0; Swoop; dove; Trade height for a burst of speed.
6 1; 2; Desert Legs; desert; Heat no longer drains stamina.
6 2; 2; Stargazer; telescope; Resting at night reveals one chest nearby.
6 3; 2; Snowshoes; snowflake-2; Walk on deep snow at full speed.
6 4; 4; Lumberjack; wood-axe; Fell a tree in three strokes.
7 0; 0 1; Storm Glider; lightning-storm; Glide safely through thunderstorms.
7 2; 2; Waystone Lore; menhir; Fast travel costs nothing.
7 4; 3 4; Bottomless Bag; swap-bag; Materials stack twice as high.
8 1; 0 2; Duskproof; fog; The mists of Duskmere no longer slow you.
8 3; 2 4; Cat Burglar; domino-mask; Heist guards take a second longer to spot you.
9 0; 1; Skywalker; wingfoot; Jump once more in mid-air.
9 2; 1 3; Homeward; house; Return to your homeland from anywhere.
9 4; 3; Master Key; key; Open gilded chests without a key.
10 2; 2; Edge of the Map; treasure-map; Set one waystone of your own.
`),
  },
  {
    name: 'Artisan',
    description: 'Forge, cook and build, and waste nothing.',
    color: '#429bf0',
    talents: talents(`
0 2; ; Apprentice's Apron; toolbox; Use the workbench in any town.
1 0; 2; Stoke the Forge; fire-bowl; Ingots smelt 20% faster.
1 2; 2; Home Cooking; cooking-pot; Meals last five minutes longer.
1 4; 2; Measure Twice; pencil-ruler; Furniture takes one plank fewer.
2 0; 0; Whetstone; sword-smithing; Weapons wear 15% more slowly.
2 1; 0; Scrapper; hammer-break; Break gear down for half its ingots.
2 2; 2; Spice Rack; chili-pepper; Add one herb to any dish for a second effect.
2 3; 4; Needlework; sewing-needle; Dye any wardrobe piece.
2 4; 4; Dovetails; hand-saw; Furniture gives 10% more comfort.
3 0; 0 1; Tempering; sword-mold; Upgrade gear to +1 in the field.
3 2; 2; Big Pot; cauldron; Cook three portions at once.
3 4; 3 4; Upholstery; sofa; Creatures rest faster on your furniture.
4 0; 0; Alloys; metal-bar; Swap one ingot in a recipe for another.
4 1; 0; Rune Carver; rune-stone; Cut a rune socket into any weapon.
4 2; 2; Tea Ceremony; teapot; Teas also restore your team.
4 3; 4; Green Fingers; watering-can; Homeland crops ripen a day sooner.
4 4; 4; Extension; brick-wall; Your homeland grows by one plot.
5 1; 0 1; Resonance; resonance; Two runes of one element strengthen each other.
5 3; 2 3; Farm to Table; wheat; Dishes made from your own crops are always perfect.
6 0; 1; Fine Edge; broadsword; Forged weapons may come out at +1.
6 2; 1 3; Guild Contract; scroll-quill; Shops pay 15% more for what you make.
6 4; 3; Preserves; mason-jar; Food no longer spoils.
7 0; 0; Starforging; falling-star; Work the metals of Duskmere.
7 1; 2; Podwright; acorn; Mend a broken pod for one ingot.
7 3; 2; Foreman; hammer-nails; One more creature can work at each station.
7 4; 4; Banquet; meal; Lay a table that feeds a whole party.
8 1; 0 1; Maker's Mark; wax-seal; Gear that you forge never breaks.
8 3; 3 4; Open House; wooden-door; Visitors leave a gift each morning.
9 2; 1 3; Guildmaster's Bench; anvil; Craft from storage wherever you are.
10 2; 2; Masterpiece; laurels-trophy; Once a week, craft anything at no cost.
`),
  },
];
