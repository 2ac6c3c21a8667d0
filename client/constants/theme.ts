import { Platform, type TextStyle, type ViewStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { roomy: 32, card: 20, control: 16, full: 999 } as const;

export const sizes = {
  /** The least height and width of anything tappable. */
  touch: 44,
  input: 48,
  button: 52,
  header: 56,
  sidebar: 240,
  /** From this window width the tabs become a sidebar. */
  wideFrom: 768,
} as const;

/** The widest that a centred column of content grows. */
export const columns = { narrow: 432, regular: 760, full: 1200 } as const;
export type Column = keyof typeof columns;

export const monospace = Platform.select({ ios: "Menlo", default: "monospace" });

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  step: { fontSize: 22, lineHeight: 30, fontWeight: "700" },
  figure: { fontSize: 20, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 18 },
  mono: { fontSize: 12, lineHeight: 18, fontFamily: monospace },
} as const satisfies Record<string, TextStyle>;

/** The most that text grows in the header, the tab bar and badges, which have no room to give. */
export const barTextScale = 1.2;

export type Tone = "success" | "info" | "active" | "warning" | "danger" | "neutral" | "accent";

const light = {
  colors: {
    page: "#FFFFFF",
    card: "#F3F4F6",
    border: "#E5E7EB",
    /** The edge of a control that has no fill to show where it is. */
    outline: "#6B7280",
    text: "#111827",
    muted: "#4B5563",
    onAccent: "#FFFFFF",
    danger: "#B91C1C",
    warning: "#B45309",
    star: "#FBBF24",
    strip: "#EBF8FF",
    land: "#EDF2EF",
    builtUp: "#DFE5E3",
    sea: "#CFE3FB",
    backdrop: "rgba(17, 24, 39, 0.5)",
  },
  accents: {
    vendor: { accent: "#047857", tint: "#D1FAE5" },
    operator: { accent: "#1E40AF", tint: "#DBEAFE" },
  },
  tones: {
    success: { text: "#065F46", background: "#D1FAE5" },
    info: { text: "#1D4ED8", background: "#DBEAFE" },
    active: { text: "#1E3A8A", background: "#DBEAFE" },
    warning: { text: "#92400E", background: "#FEF3C7" },
    danger: { text: "#B91C1C", background: "#FEE2E2" },
    neutral: { text: "#374151", background: "#E5E7EB" },
  },
};

const dark: typeof light = {
  colors: {
    page: "#111827",
    card: "#1F2937",
    border: "#374151",
    outline: "#9CA3AF",
    text: "#F9FAFB",
    muted: "#9CA3AF",
    onAccent: "#111827",
    danger: "#F87171",
    warning: "#FBBF24",
    star: "#FBBF24",
    strip: "#1F2937",
    land: "#1F2937",
    builtUp: "#293546",
    sea: "#14233F",
    backdrop: "rgba(0, 0, 0, 0.65)",
  },
  accents: {
    vendor: { accent: "#34D399", tint: "#064E3B" },
    operator: { accent: "#60A5FA", tint: "#172F6E" },
  },
  tones: {
    success: { text: "#6EE7B7", background: "#064E3B" },
    info: { text: "#93C5FD", background: "#1E3A8A" },
    active: { text: "#DBEAFE", background: "#1E3A8A" },
    warning: { text: "#FCD34D", background: "#5C2D0C" },
    danger: { text: "#FECACA", background: "#7F1D1D" },
    neutral: { text: "#E5E7EB", background: "#374151" },
  },
};

export type Accent = keyof typeof light.accents;

export interface Theme {
  dark: boolean;
  /** How many times larger than usual the reader wants text. */
  textScale: number;
  /** So large that things which share a line on a phone need a line each. */
  largeText: boolean;
  colors: typeof light.colors & { accent: string; tint: string };
  tones: Record<Tone, { text: string; background: string }>;
  /** The surface of what floats over the page. Nothing else casts a shadow, and in the dark an edge stands in for it. */
  floating: ViewStyle;
}

export type ColorName = keyof Theme["colors"];

/** One by one, since in a browser `borderWidth` would overrule a side that is set later. */
const EDGES = { borderTopWidth: 1, borderRightWidth: 1, borderBottomWidth: 1, borderLeftWidth: 1 };

export function buildTheme(isDark: boolean, role: Accent, textScale: number): Theme {
  const { colors, accents, tones } = isDark ? dark : light;
  const { accent, tint } = accents[role];
  return {
    dark: isDark,
    textScale,
    largeText: textScale > 1.25,
    colors: { ...colors, accent, tint },
    tones: { ...tones, accent: { text: accent, background: tint } },
    floating: {
      backgroundColor: colors.page,
      ...(isDark
        ? { ...EDGES, borderColor: colors.border }
        : { boxShadow: "0 2px 10px rgba(17, 24, 39, 0.22)" }),
    },
  };
}

/** Scanners need dark on light, whatever the theme. */
export const qrColors = { ink: light.colors.text, paper: light.colors.page } as const;

/** The second name is the web's, whose switch is otherwise teal. */
export const switchThumb = { thumbColor: light.colors.page, activeThumbColor: light.colors.page };

export const pressedLook = { scale: 0.98, opacity: 0.8 } as const;
