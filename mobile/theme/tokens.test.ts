import { brandGradient, colors, shareColor } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a), luminance(b)) / Math.min(luminance(a), luminance(b));

it.each([
  ...['ink', 'secondary', 'hint', 'brand', 'ember', 'danger', 'success', 'warning'].map((text) => [
    text,
    'page',
  ]),
  ['secondary', 'tint'],
  ['brand', 'tint'],
  ['hint', 'field'],
  ['hint', 'track'],
  ['danger', 'danger-tint'],
  ['warning', 'warning-tint'],
  ['ink', 'caution'],
  ['ink', 'cautionGround'],
])('%s text can be read on %s', (text, ground) => {
  expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
});

it('white text can be read at both ends of the gradient', () => {
  for (const end of brandGradient) expect(contrast(colors.page, end)).toBeGreaterThanOrEqual(4.5);
});

it('each share of a crew of 30 has its own colour', () => {
  expect(new Set(Array.from({ length: 30 }, (_, index) => shareColor(index))).size).toBe(30);
});
