import { PALETTES, SEGMENT_COLORS } from './theme';

const SURFACES = ['background', 'card', 'field', 'selectedCard'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: SURFACES,
  mutedText: [...SURFACES, 'border'],
  linkText: SURFACES,
  success: [...SURFACES, 'successBackground'],
  warning: [...SURFACES, 'warningBackground'],
  badge: ['badgeBackground', 'tile'],
  accent: ['secondary'],
  onAccent: ['accent'],
  onPrimary: ['primary', 'primaryGradientEnd'],
  onSecondary: ['secondary', 'secondaryRaised', 'selectedChip'],
  onToast: ['toast'],
};

/** As defined by WCAG 2. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  const tokenPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map(background => [text, background]),
  );

  it.each(tokenPairs)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(SEGMENT_COLORS)('has a contrast of 4.5 for labels on $fill', ({ label, fill }) => {
  expect(calculateContrast(label, fill)).toBeGreaterThanOrEqual(4.5);
});
