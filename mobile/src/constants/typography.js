/** Android selects a bundled font by family name alone, so each weight is its own family. */
export const fontFamilies = {
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
};

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const textStyles = {
  hero: {
    fontFamily: extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  figure: {
    fontFamily: extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  panelTitle: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: medium, fontSize: 16 },
  strong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
};
