import { HUE_NAMES, THEME_NAMES } from './appearance';
import { type ColorName, createTheme, getTint } from './theme';

function parseChannels(color: string): number[] {
  return color
    .slice(1)
    .match(/../g)!
    .map((channel) => parseInt(channel, 16) / 255);
}

function blendColors(translucentColor: string, background: string): number[] {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(background).map((channel, index) => channel * (1 - alpha) + channels[index] * alpha);
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(color: string, background: number[]): boolean {
  const [darker, lighter] = [getLuminance(parseChannels(color)), getLuminance(background)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05) >= 4.5;
}

const ACCENT_TEXT_COLORS: ColorName[] = ['primary', 'success', 'warning', 'error', ...HUE_NAMES];
const TEXT_COLORS: ColorName[] = ['foreground', 'muted', ...ACCENT_TEXT_COLORS];

describe.each(THEME_NAMES.flatMap((name) => [[name, 'light'] as const, [name, 'dark'] as const]))(
  '%s in %s',
  (name, scheme) => {
    const { colors, gradient } = createTheme(name, scheme);

    it.each(['background', 'surface', 'surfaceAlt'] as const)(
      'has 4.5:1 text contrast on %s',
      (background) => {
        expect(
          TEXT_COLORS.filter((text) => !isReadable(colors[text], parseChannels(colors[background]))),
        ).toEqual([]);
      },
    );

    it.each(['background', 'surface'] as const)(
      'has 4.5:1 contrast for tinted badges on %s',
      (background) => {
        const unreadableColors = ACCENT_TEXT_COLORS.filter(
          (text) => !isReadable(colors[text], blendColors(getTint(colors[text]), colors[background])),
        );
        expect(unreadableColors).toEqual([]);
      },
    );

    it('has 4.5:1 contrast on a primary button', () => {
      expect(isReadable(colors.onPrimary, parseChannels(colors.primary))).toBe(true);
    });

    it('has 4.5:1 contrast on the brand gradient', () => {
      expect(gradient.filter((stop) => !isReadable(colors.onBrand, parseChannels(stop)))).toEqual([]);
    });
  },
);
