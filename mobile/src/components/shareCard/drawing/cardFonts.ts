import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface CardFonts {
  provider: SkTypefaceFontProvider;
  /** In order of preference. Skia takes any glyph that they lack from the system's fonts. */
  families: string[];
}

export async function loadCardFonts(fallbackFonts: readonly number[]): Promise<CardFonts> {
  const sourcesByFamily: [string, readonly number[]][] = [
    ['Inter', [Inter_600SemiBold, Inter_800ExtraBold]],
    ...fallbackFonts.map((source, index): [string, number[]] => [`Fallback${index}`, [source]]),
  ];
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, sources] of sourcesByFamily) {
    for (const source of sources) {
      const typeface = await loadData(source, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`Cannot decode a font of family ${family}`);
      provider.registerFont(typeface, family);
    }
  }
  return { provider, families: sourcesByFamily.map(([family]) => family) };
}
