import {createTheme} from '../../src/theme/theme';
import {PROFILE_COLORS} from '../../src/theme/tokens';

const MIN_CONTRAST = 4.5;

const parseChannels = color =>
  color.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);

function blendOver(translucentColor, background) {
  const [red, green, blue, alpha] = parseChannels(translucentColor);
  return [red, green, blue].map(
    (channel, index) =>
      channel * alpha + parseChannels(background)[index] * (1 - alpha),
  );
}

// WCAG 2 relative luminance.
function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor, backgrounds) {
  const text = getLuminance(parseChannels(textColor)) + 0.05;
  const ratios = backgrounds.map(
    channels => text / (getLuminance(channels) + 0.05),
  );
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
  const palette = createTheme(scheme).colors;
  const surfaces = [palette.background, palette.surface, palette.surfaceMuted];

  test.each(['text', 'textSecondary'])(
    'keeps %s readable on surfaces and tints',
    name => {
      expect(
        getLowestContrast(
          palette[name],
          [...surfaces, ...palette.cardTints].map(parseChannels),
        ),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test.each(PROFILE_COLORS)(
    'keeps $name text readable on surfaces and on its soft fill',
    color => {
      const {accent, accentSoft} = createTheme(scheme, color.light).colors;
      const backgrounds = [
        ...surfaces.map(parseChannels),
        ...surfaces.map(surface => blendOver(accentSoft, surface)),
      ];
      expect(getLowestContrast(accent, backgrounds)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );

  test.each(PROFILE_COLORS)('keeps text readable on a $name button', color => {
    const {accent, onAccent} = createTheme(scheme, color.light).colors;
    expect(
      getLowestContrast(onAccent, [parseChannels(accent)]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
