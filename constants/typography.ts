// One family per weight: `fontWeight` on a runtime-loaded font selects the system font on Android.
export const FONT_FAMILIES = {
  regular: 'MuktaMalar_400Regular',
  semibold: 'MuktaMalar_600SemiBold',
  bold: 'MuktaMalar_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** The cap on the app's font scale multiplied by the system's. */
export const MAX_TEXT_SCALE = 2.5;

/** The cap for text in bars that do not scroll, which would otherwise fill the screen. */
export const MAX_BAR_TEXT_SCALE = 1.4;

interface TextVariantSpec {
  fontSize: number;
  lineHeightRatio: number;
  weight: FontWeight;
  /** The fraction of the extra scale that applies. Large styles grow less, so that words fit. */
  growthRate: number;
}

const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeightRatio: 1.5, weight: 'bold', growthRate: 0.1 },
  title: { fontSize: 28, lineHeightRatio: 1.5, weight: 'bold', growthRate: 0.36 },
  heading: { fontSize: 20, lineHeightRatio: 1.5, weight: 'bold', growthRate: 0.7 },
  label: { fontSize: 17, lineHeightRatio: 1.5, weight: 'semibold', growthRate: 0.88 },
  body: { fontSize: 16, lineHeightRatio: 1.5, weight: 'regular', growthRate: 1 },
  article: { fontSize: 19, lineHeightRatio: 1.75, weight: 'regular', growthRate: 1 },
  caption: { fontSize: 14, lineHeightRatio: 1.5, weight: 'regular', growthRate: 1 },
} satisfies Record<string, TextVariantSpec>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getFontStyle(
  variant: TextVariant,
  textScale: number,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): FontStyle {
  const { fontSize: baseSize, lineHeightRatio, growthRate } = TEXT_VARIANTS[variant];
  const fontSize = Math.round(baseSize * (1 + (textScale - 1) * growthRate));
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * lineHeightRatio),
  };
}
