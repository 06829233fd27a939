import {FONTS} from './tokens';

export const FONT_ASSETS = {
  [FONTS.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [FONTS.italic]: require('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf'),
  [FONTS.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [FONTS.boldItalic]: require('@expo-google-fonts/inter/600SemiBold_Italic/Inter_600SemiBold_Italic.ttf'),
  [FONTS.serif]: require('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
  [FONTS.serifItalic]: require('@expo-google-fonts/literata/600SemiBold_Italic/Literata_600SemiBold_Italic.ttf'),
  [FONTS.monospace]: require('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
};
