import type { GlyphProps } from './Glyph';

// Positioned, as every view is, or a button's gradient would be painted over it.
const style = { position: 'relative', flexShrink: 0 } as const;

/** Draws from the sprite that the build puts in the page, in place of a font of 7,000 icons. */
export const Glyph = ({ name, size, color }: GlyphProps) => (
  <svg width={size} height={size} viewBox="0 0 24 24" fill={color} style={style} aria-hidden>
    <use href={`#icon-${name}`} />
  </svg>
);
