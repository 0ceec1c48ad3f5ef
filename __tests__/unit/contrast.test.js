import { dayTheme, nightTheme } from '../../src/styles/theme';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON = {
  background: ['text', 'mutedText', 'accent', 'warning', 'error', 'rain', 'snow', 'cold'],
  nightShade: ['text', 'mutedText', 'rain', 'snow', 'cold'],
  terrain: ['text', 'mutedText'],
  rainGround: ['rain'],
  coldGround: ['cold'],
  raised: ['text', 'mutedText', 'accent', 'warning', 'error'],
  band: ['onBand', 'mutedOnBand', 'blaze'],
  accentGround: ['onAccentGround'],
  warningGround: ['warning'],
  errorGround: ['error'],
  toast: ['onBand', 'blaze'],
};

test('black on white measures 21', () => expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21));

test.each([
  ['by day', 4.5, dayTheme],
  ['at night', 7, nightTheme],
])('%s, text has a contrast of at least %d', (_, least, { colors }) => {
  const weak = Object.entries(TEXT_ON).flatMap(([ground, tones]) =>
    tones
      .filter(tone => contrast(colors[tone], colors[ground]) < least)
      .map(tone => `${tone} on ${ground}`),
  );
  expect(weak).toEqual([]);
});

test('at night, no surface is light', () => {
  const { colors } = nightTheme;
  const surfaces = [...Object.keys(TEXT_ON).map(name => colors[name])];
  expect(surfaces.filter(color => luminance(color) > 0.03)).toEqual([]);
});
