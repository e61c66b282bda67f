const lightColors = {
  background: "#F6F4F1",
  surface: "#FFFFFF",
  /** A selected segment on top of `field`. */
  raised: "#FFFFFF",
  field: "#EDEAE6",
  border: "#E2DED9",
  outline: "#8A8581",
  text: "#1C1A19",
  textMuted: "#625E5B",
  accent: "#F0A732",
  onAccent: "#241700",
  accentText: "#8A5200",
  accentSubtle: "#FCEFD6",
  /** Accent text on a fill of the `text` color, as in a toast. */
  accentInverse: "#F4BC5E",
  info: "#1F638A",
  infoSubtle: "#E2F0F6",
  /** A progress fill behind `text`, as in a countdown. */
  infoFill: "#9CCBE3",
  success: "#3B6E1A",
  successSubtle: "#E9F3DC",
  danger: "#A82E28",
  dangerSubtle: "#FBE6E3",
  /** The background of the built-in exercise images, in both themes. */
  mediaBackground: "#F3EFE9",
  scrim: "rgba(14, 13, 13, 0.55)",
  onScrim: "#FFFFFF",
};

type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: "#0E0D0D",
  surface: "#1E1C1B",
  raised: "#4A4744",
  field: "#2E2C2A",
  border: "#302E2C",
  outline: "#7D7874",
  text: "#F4F2F0",
  textMuted: "#ADA8A4",
  accent: "#F0A732",
  onAccent: "#241700",
  accentText: "#F4BC5E",
  accentSubtle: "#37280E",
  accentInverse: "#8A5200",
  info: "#74B8DA",
  infoSubtle: "#132B39",
  infoFill: "#1F638A",
  success: "#A3CF72",
  successSubtle: "#1F2E12",
  danger: "#F2948C",
  dangerSubtle: "#3D1815",
  mediaBackground: "#F3EFE9",
  scrim: "rgba(0, 0, 0, 0.7)",
  onScrim: "#FFFFFF",
};

const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

const radius = { cell: 8, card: 12, sheet: 24, pill: 999 } as const;

const sizes = { touchTarget: 44, button: 52, field: 52 } as const;

const fontFamilies = {
  regular: "ReadexPro_400Regular",
  medium: "ReadexPro_500Medium",
  semibold: "ReadexPro_600SemiBold",
} as const;

type FontWeight = keyof typeof fontFamilies;

const fontSizes = {
  caption: 12,
  label: 14,
  body: 16,
  heading: 20,
  title: 24,
  display: 32,
} as const;

type TextVariant = keyof typeof fontSizes;

const lineHeightRatios = { ltr: 1.4, rtl: 1.55 } as const;

/** Limits of the system text scale. `compact` is for fixed-size controls. */
const maxFontScales = { default: 2, heading: 1.7, compact: 1.3 } as const;

const tones = {
  neutral: { foreground: "textMuted", background: "field" },
  accent: { foreground: "accentText", background: "accentSubtle" },
  info: { foreground: "info", background: "infoSubtle" },
  success: { foreground: "success", background: "successSubtle" },
  danger: { foreground: "danger", background: "dangerSubtle" },
} as const;

type Tone = keyof typeof tones;

const shadows = { floating: "0 6px 16px rgba(0, 0, 0, 0.22)" } as const;

export {
  darkColors,
  fontFamilies,
  fontSizes,
  lightColors,
  lineHeightRatios,
  maxFontScales,
  radius,
  shadows,
  sizes,
  spacing,
  tones,
};
export type { ColorName, Colors, FontWeight, TextVariant, Tone };
