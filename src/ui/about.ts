export const APP_NAME = 'Creature Reference';

export const FAN_MADE_NOTICE = 'Unofficial and fan-made. Not affiliated with the makers of any game.';
