import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const fontFiles = { Cairo_400Regular, Cairo_700Bold, Inter_400Regular, Inter_600SemiBold, Poppins_700Bold };

type FontFamilies = Record<'regular' | 'strong' | 'heading', keyof typeof fontFiles>;

const LATIN_FAMILIES: FontFamilies = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heading: 'Poppins_700Bold',
};
const ARABIC_FAMILIES: FontFamilies = {
  regular: 'Cairo_400Regular',
  strong: 'Cairo_700Bold',
  heading: 'Cairo_700Bold',
};
// Arabic letters rise and descend further than Latin ones.
const ARABIC_LINE_HEIGHT_FACTOR = 1.2;

export function createTextStyles(isArabic: boolean) {
  const families = isArabic ? ARABIC_FAMILIES : LATIN_FAMILIES;
  const createStyle = (weight: keyof FontFamilies, fontSize: number, lineHeight: number) => ({
    fontFamily: families[weight],
    fontSize,
    lineHeight: Math.round(lineHeight * (isArabic ? ARABIC_LINE_HEIGHT_FACTOR : 1)),
    fontWeight: 'normal' as const,
    letterSpacing: 0,
  });

  return {
    display: createStyle('heading', 36, 48),
    amount: createStyle('heading', 28, 38),
    title: createStyle('heading', 22, 32),
    wordmark: createStyle('heading', 16, 24),
    section: createStyle('strong', 18, 24),
    row: createStyle('strong', 16, 22),
    input: createStyle('regular', 16, 22),
    label: createStyle('strong', 14, 20),
    body: createStyle('regular', 14, 20),
    caption: createStyle('regular', 12, 18),
    captionStrong: createStyle('strong', 12, 18),
    code: { ...createStyle('strong', 20, 26), fontFamily: LATIN_FAMILIES.strong, letterSpacing: 2 },
  };
}

export type TextVariant = keyof ReturnType<typeof createTextStyles>;
