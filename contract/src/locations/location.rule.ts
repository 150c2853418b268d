export const POINT_EVERY_MINUTES = 2;

export const SILENCE_MINUTES = 30;
