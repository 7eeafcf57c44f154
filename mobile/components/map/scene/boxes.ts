import type { Size } from './camera';

/** A badge's room on the screen, around its middle. */
export interface Box extends Size {
  x: number;
  y: number;
}

export const collide = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const NARROW_LETTER = 0.62;

/** A Hangul syllable is as wide as it is high. */
export const textWidth = (text: string, fontSize: number) =>
  [...text].reduce((width, letter) => width + (letter > '~' ? 1 : NARROW_LETTER), 0) * fontSize;

/** Badges keep these sizes whatever the system's font size, so that the scene knows the room that each takes. */
export const badgeText = {
  small: { fontSize: 11, lineHeight: 13 },
  medium: { fontSize: 13, lineHeight: 16 },
  large: { fontSize: 16, lineHeight: 20 },
} as const;
