import type { MapBounds } from '@/schema/map';
import { sheet } from '../text';

/** In floor tiles from the plan's top left. */
export interface Room {
  name: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Decides the floor and the furniture. */
  use: string;
}

export interface Heist {
  id: string;
  name: string;
  description: string;
  level: number;
  bounds: MapBounds;
  colors: Record<'outside' | 'wall' | 'floor' | 'trim' | 'carpet', string>;
  /** The first is the way in, and the last holds the prize. Rooms that share a wall have a door. */
  rooms: Room[];
  contact: { name: string; description: string };
  job: { name: string; description: string };
}

export const PLAN = { columns: 40, rows: 48, tilePixels: 48 };

function rooms(text: string): Room[] {
  return sheet(['name', 'use', 'box'], text).map(({ name, use, box }) => {
    const [x = 0, y = 0, width = 0, height = 0] = box.split(' ').map(Number);
    return { name, use, x, y, width, height };
  });
}

export const HEISTS: Heist[] = [
  {
    id: 'gilded-vault',
    name: 'Gilded Vault',
    description: 'A heist in the bank beneath Saffron Wells, where some of the chests bite.',
    level: 30,
    bounds: { left: -100, right: 100, top: 220, bottom: -20 },
    colors: { outside: '#171c33', wall: '#2e3450', floor: '#cfc4a8', trim: '#e0ac3f', carpet: '#a23c4c' },
    rooms: rooms(`
Front Steps; hall; 15 40 10 5
Banking Hall; hall; 11 29 18 11
Clerks' Office; office; 3 31 8 8
Manager's Study; office; 29 31 8 8
Ledger Archive; library; 3 20 8 11
Guard Room; store; 29 22 8 9
Long Gallery; hall; 17 17 6 12
Deposit Boxes; store; 6 12 11 8
Mint; works; 23 12 12 10
Clock Lock; works; 17 12 6 5
Great Vault; treasure; 12 3 16 9
`),
    contact: { name: 'Velvet Marlowe', description: 'Worked at the bank for eleven years, and took notes.' },
    job: {
      name: 'The Midnight Withdrawal',
      description: 'Reach the Great Vault and leave before the clock lock turns.',
    },
  },
  {
    id: 'clockwork-manor',
    name: 'Clockwork Manor',
    description: 'A heist in an inventor’s house that has kept running without her.',
    level: 45,
    bounds: { left: -60, right: 140, top: -120, bottom: 120 },
    colors: { outside: '#14262b', wall: '#2c3a40', floor: '#bd9a72', trim: '#d98e4a', carpet: '#2f7a78' },
    rooms: rooms(`
Coal Door; store; 3 39 7 6
Boiler Room; works; 3 29 10 10
Kitchens; store; 13 35 11 8
Conservatory; garden; 24 33 13 11
Ballroom; hall; 13 22 15 11
Library; library; 4 17 9 12
Music Room; office; 28 21 8 12
Portrait Walk; hall; 13 17 15 5
Workshop; works; 6 7 13 10
Aviary; garden; 28 11 9 10
Clock Tower; treasure; 19 3 9 14
`),
    contact: {
      name: 'Bjørn Halvard',
      description: 'The last butler. He would like his back pay, and knows where it is.',
    },
    job: { name: 'Stop the Clock', description: 'Climb to the Clock Tower and take the mainspring, between chimes.' },
  },
];
