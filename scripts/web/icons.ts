import * as mdi from '@mdi/js';

const outlines: Record<string, unknown> = mdi;

const exportName = (icon: string) =>
  `mdi-${icon}`.replace(/-(.)/g, (_, first: string) => first.toUpperCase());

/** An SVG sprite of every icon whose name this source holds as a string. */
export function iconSprite(source: string) {
  const strings = new Set(source.match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
  const symbols = [...strings].sort().flatMap((name) => {
    const outline = outlines[exportName(name)];
    return typeof outline === 'string' ? `<path id="icon-${name}" d="${outline}"/>` : [];
  });
  return `<svg style="display:none">${symbols.join('')}</svg>`;
}
