// Each weight is a font family of its own, because Android does not select weights of loaded fonts.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  screenTitle: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  stackTitle: { fontFamily: bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
