// Imported by weight and by family: the package roots would bundle every font file.
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Unbounded_500Medium } from '@expo-google-fonts/unbounded/500Medium';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontSources = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Unbounded_500Medium,
  ...MaterialCommunityIcons.font,
};
