export const palette = {
  deepNavy: "#0B2253",
  royalNavy: "#173B8C",
  brandTint: "#EEF4FF",
  brandBorder: "#DBEAFE",
  link: "#1D4ED8",
  chartHighlight: "#2563EB",
  sidebarMark: "#60A5FA",

  page: "#F8FAFC",
  card: "#FFFFFF",
  inset: "#F8FAFC",
  track: "#F1F5F9",
  hairline: "#E2E8F0",
  handle: "#CBD5E1",
  inputOutline: "#7C8BA1",
  backdrop: "rgba(15, 23, 42, 0.45)",
  transparent: "transparent",

  text: "#0F172A",
  textSecondary: "#475569",
  // Reaches a contrast of 4.5 on `card` and `inset` only. Use textSecondary elsewhere.
  textMuted: "#64748B",

  onNavy: "#FFFFFF",
  onNavyMuted: "rgba(255, 255, 255, 0.75)",
  onNavyRule: "rgba(255, 255, 255, 0.2)",
  onNavyFill: "rgba(255, 255, 255, 0.15)",
  onNavyFaintFill: "rgba(255, 255, 255, 0.08)",
  onNavyShade: "rgba(0, 0, 0, 0.2)",

  success: "#15803D",
  danger: "#DC2626",
  successDot: "#22C55E",
  warningDot: "#F59E0B",
};

/** A pale `fill` with a dark `ink` of the same hue, and a saturated `accent` for edges and bars. */
export const tones = {
  brand: { fill: "#EEF4FF", ink: "#173B8C", accent: "#173B8C" },
  grey: { fill: "#F1F5F9", ink: "#475569", accent: "#94A3B8" },
  blue: { fill: "#EFF6FF", ink: "#1D4ED8", accent: "#2563EB" },
  orange: { fill: "#FFF7ED", ink: "#9A3412", accent: "#EA580C" },
  amber: { fill: "#FEF3C7", ink: "#92400E", accent: "#F59E0B" },
  green: { fill: "#DCFCE7", ink: "#166534", accent: "#22C55E" },
  red: { fill: "#FEE2E2", ink: "#991B1B", accent: "#EF4444" },
  violet: { fill: "#EDE9FE", ink: "#5B21B6", accent: "#7C3AED" },
};

export const gradients = {
  brand: ["#0B2253", "#173B8C"],
  hero: ["#0F2460", "#1A3A8F"],
  signIn: ["#0F172A", "#1E3A8A", "#173B8C"],
};
