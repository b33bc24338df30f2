import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { Inter_900Black_Italic } from '@expo-google-fonts/inter/900Black_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The bundled font files, by family name. */
export const FONT_ASSETS = {
  Inter_500Medium,
  Inter_700Bold,
  Inter_900Black,
  Inter_900Black_Italic,
  ...Ionicons.font,
};
