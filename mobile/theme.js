export const colors = {
  // The bright green has only 2.5:1 against white, so text and buttons use the darker one.
  primary: "#047857",
  primaryPressed: "#065f46",
  primarySoft: "#ecfdf5",
  accent: "#10b981",
  text: "#111827",
  // The lightest grey that keeps 4.5:1 on every tinted surface below.
  textSecondary: "#666d7b",
  textMuted: "#6b7280",
  page: "#f9fafb",
  card: "#ffffff",
  fill: "#f3f4f6",
  track: "rgba(17, 24, 39, 0.06)",
  border: "#e5e7eb",
  borderStrong: "#c4c9d2",
  warning: "#f59e0b",
  warningText: "#92400e",
  warningSoft: "#fffbeb",
  error: "#ef4444",
  errorText: "#dc2626",
  errorSoft: "#fef2f2",
  info: "#1d4ed8",
  infoSoft: "#eff6ff",
  slate: "#0f172a",
  slateLight: "#1e293b",
  onDark: "#ffffff",
  onDarkSecondary: "#cbd5e1",
  onDarkFill: "rgba(255, 255, 255, 0.12)",
  overlay: "rgba(15, 23, 42, 0.5)",
  transparent: "transparent",
};

/** Components take a colour by its name in `colors`, or a value from elsewhere in the theme. */
export const colorOf = (color) => colors[color] ?? color;

export const tones = {
  neutral: { text: "#4b5563", soft: colors.fill, border: colors.border, solid: "#9ca3af" },
  success: {
    text: colors.primary,
    soft: colors.primarySoft,
    border: "#a7f3d0",
    solid: colors.accent,
  },
  warning: {
    text: colors.warningText,
    soft: colors.warningSoft,
    border: "#fcd34d",
    solid: colors.warning,
  },
  error: { text: "#b91c1c", soft: colors.errorSoft, border: "#fecaca", solid: colors.error },
  info: { text: colors.info, soft: colors.infoSoft, border: "#bfdbfe", solid: "#3b82f6" },
};

export const gradients = {
  money: [colors.slate, colors.slateLight],
  header: ["#dcf7ea", colors.page],
};

export const animalColors = {
  ox: {
    tile: "#fdf0dc",
    sun: "#fadfb4",
    ground: "#ecd0a2",
    coat: "#a8552c",
    shade: "#7e3b1e",
    light: "#c4713f",
    patch: "#fbeedd",
    horn: "#6b4a36",
    muzzle: "#eab79c",
    dark: "#3b2016",
  },
  goat: {
    tile: "#e3f6ec",
    sun: "#c5ecd8",
    ground: "#aeddc5",
    coat: "#c98d4b",
    shade: "#96602d",
    light: "#e0ad70",
    patch: "#fffaf0",
    horn: "#5c4433",
    dark: "#3b2a1e",
  },
  sheep: {
    tile: "#e2edfb",
    sun: "#c6dbf5",
    ground: "#b0c9ea",
    coat: "#fffdf8",
    shade: "#e6dccb",
    light: "#57505c",
    patch: "#ffffff",
    muzzle: "#f2b8b0",
    dark: "#332e38",
  },
};

export const gradeColors = {
  prime: "#be123c",
  standard: "#ea7a3b",
  offal: "#7c5295",
  bone: "#b8a88f",
};

export const cutColors = {
  tenderloin: "#881337",
  loin: "#e11d48",
  hump: "#fb8fa3",
  ribs: "#c2410c",
  leg: "#f59e0b",
  shoulder: "#0f766e",
  brisket: "#5eb8d4",
  offal: gradeColors.offal,
  bones: gradeColors.bone,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32, page: 20 };

/** Layout components take a gap by its name in `space`, or in points. */
export const spaceOf = (gap) => space[gap] ?? gap;

export const radius = { sm: 8, control: 12, card: 16, pill: 20, sheet: 26, round: 999 };

export const shadow = {
  card: { boxShadow: "0 2px 8px rgba(17, 24, 39, 0.05)" },
  raised: { boxShadow: "0 8px 24px rgba(17, 24, 39, 0.16)" },
  upward: { boxShadow: "0 -6px 18px rgba(17, 24, 39, 0.08)" },
};

export const TOUCH = 44;
export const MAX_WIDTH = 560;

export const type = {
  figure: { fontSize: 34, lineHeight: 42 },
  title: { fontSize: 22, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
};

const navigationFont = (fontFamily) => ({ fontFamily, fontWeight: "normal" });

export const navigationTheme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.errorText,
  },
  fonts: {
    regular: navigationFont("Inter-Regular"),
    medium: navigationFont("Inter-SemiBold"),
    bold: navigationFont("Inter-SemiBold"),
    heavy: navigationFont("Inter-Bold"),
  },
};
