import {darkTheme, lightTheme} from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findFailingPairs(
  foregrounds,
  backgrounds,
  minContrast = MIN_TEXT_CONTRAST,
) {
  return foregrounds
    .flatMap(foreground =>
      backgrounds.map(background => ({
        foreground,
        background,
        contrast: getContrast(foreground, background),
      })),
    )
    .filter(({contrast}) => contrast < minContrast);
}

test('the contrast formula gives the WCAG reference values', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, {colors, tones}) => {
  const surfaces = [colors.background, colors.surface];
  const containers = Object.values(tones).map(tone => tone.container);
  const toneColors = Object.values(tones).map(tone => tone.color);

  test('primary and secondary text is legible on every surface and container', () => {
    expect(
      findFailingPairs(
        [colors.textPrimary, colors.textSecondary],
        [...surfaces, ...containers],
      ),
    ).toEqual([]);
  });

  test.each(Object.entries(tones))(
    '%s text is legible on its container and every surface',
    (_tone, {color, container}) => {
      expect(findFailingPairs([color], [container, ...surfaces])).toEqual([]);
    },
  );

  test.each(colors.avatarTints)(
    'an initial in $color is legible on its avatar',
    ({color, container}) => {
      expect(findFailingPairs([color], [container])).toEqual([]);
    },
  );

  test('a filled button label is legible on every tone', () => {
    expect(findFailingPairs([colors.onPrimary], toneColors)).toEqual([]);
  });

  test('a do-not-share alert is legible on a code card', () => {
    expect(
      findFailingPairs([colors.suspicious], [colors.otpContainer]),
    ).toEqual([]);
  });

  test('an input outline is distinguishable from the screen and from a card', () => {
    expect(
      findFailingPairs(
        [colors.outline],
        [colors.background, colors.surface],
        MIN_CONTROL_CONTRAST,
      ),
    ).toEqual([]);
  });
});
