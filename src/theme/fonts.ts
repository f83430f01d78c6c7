import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { FONT_FAMILY } from './textStyles';

export const FONT_ASSETS = {
  [FONT_FAMILY.title]: Oswald_600SemiBold,
  [FONT_FAMILY.text]: Archivo_400Regular,
  [FONT_FAMILY.textStrong]: Archivo_600SemiBold,
  [FONT_FAMILY.figure]: IBMPlexMono_500Medium,
  ...Feather.font,
};
