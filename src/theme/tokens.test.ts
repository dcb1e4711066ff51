import {colors} from './tokens';

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['text', 'accentTint'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'background'],
  ['textOnTint', 'accentTint'],
  ['textOnTint', 'neutralTint'],
  ['accent', 'accentTint'],
  ['complete', 'completeTint'],
  ['draft', 'draftTint'],
  ['draft', 'background'],
  ['info', 'infoTint'],
  ['textInverse', 'accent'],
  ['accentTint', 'primary'],
])('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
  const luminances = [foreground, background].map(name => getLuminance(colors[name]) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
