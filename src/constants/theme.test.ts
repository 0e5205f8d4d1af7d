import { palettes, typography, type ColorName, type Tone } from './theme';

const TONES: Tone[] = ['accent', 'success', 'warning', 'danger', 'info', 'neutral'];
const TINTS = TONES.map((tone) => `${tone}Tint` as const);

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...listPairs(['heading', 'body', 'secondary', ...TONES], ['background', 'surface']),
  ...listPairs(['heading', 'body'], [...TINTS, 'segmentTrack', 'segmentThumb']),
  ...TONES.flatMap((tone) => listPairs([tone], [`${tone}Tint`])),
  ...listPairs(['onAccent'], ['accent', 'danger', 'success']),
  ...listPairs(['onBrand'], ['brandStart', 'brandEnd']),
  ...listPairs(['onToast', 'toastAction'], ['toast']),
  ...listPairs(['onMedia'], ['mediaBackground']),
];

function getRelativeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_scheme, palette) => {
  test.each(TEXT_PAIRS)('$foreground text on $background has a contrast of 4.5', (pair) => {
    expect(
      getContrastRatio(palette[pair.foreground], palette[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'] as const)(
    'an input border on %s has a contrast of 3',
    (name) => {
      expect(getContrastRatio(palette.inputBorder, palette[name])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(Object.entries(typography))('%s text is at least 12 points', (_variant, style) => {
  expect(style.fontSize).toBeGreaterThanOrEqual(12);
});
