import { SOUND_IDS } from '@/domain/sound';
import { applyOpacity, colors, sceneColors, soundStyles, tintOpacities } from '@/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Composites hex colors, bottom first, and returns the WCAG relative luminance of the result. */
function getLuminance(layers: string[]) {
  let rgb = [0, 0, 0];
  for (const layer of layers) {
    const channels = layer.match(/[\da-f]{2}/g)!.map((pair) => parseInt(pair, 16) / 255);
    const alpha = channels[3] ?? 1;
    rgb = rgb.map((value, index) => channels[index] * alpha + value * (1 - alpha));
  }
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(color: string, surfaces: string[][]) {
  return Math.min(
    ...surfaces.map((layers) => (getLuminance([...layers, color]) + 0.05) / (getLuminance(layers) + 0.05)),
  );
}

const NEUTRAL_SURFACES = [
  ...[...colors.backdrop, colors.sheet, colors.sheetGlow].flatMap((color) => [
    [color],
    [color, colors.panel],
  ]),
  ...[colors.base, colors.player, colors.notice, sceneColors.sky[1]].map((color) => [color]),
];

test.each(['text', 'textSecondary', 'textTertiary', 'accentText', 'warning', 'destructiveText'] as const)(
  '%s has text contrast on every neutral surface',
  (token) => {
    expect(getLowestContrast(colors[token], NEUTRAL_SURFACES)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(['accent', 'destructive', 'secondaryFill'] as const)(
  'a button label has text contrast on %s',
  (token) => {
    expect(getLowestContrast(colors.text, [[colors.notice, colors[token]]])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

test('the outline of a switch that is off has control contrast on every neutral surface', () => {
  expect(getLowestContrast(colors.control, NEUTRAL_SURFACES)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

test('a selected chip and the Play button have control contrast', () => {
  const surfaces = [...colors.backdrop, colors.player].map((color) => [color]);

  expect(getLowestContrast(colors.accent, surfaces)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

describe.each(SOUND_IDS)('on the enabled %s tile', (soundId) => {
  const { tint } = soundStyles[soundId];
  const surfaces = colors.backdrop.map((color) => [color, applyOpacity(tint, tintOpacities.tileStart)]);

  test('the label has text contrast', () => {
    expect(getLowestContrast(colors.text, surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the switch and slider have control contrast', () => {
    expect(getLowestContrast(tint, surfaces)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
