import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { Asset } from 'expo-asset';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { PrintFonts } from '../printing';

export async function loadPrintFonts(
  readBase64: (uri: string) => Promise<string>,
): Promise<PrintFonts> {
  const assets = await Asset.loadAsync([
    Oswald_600SemiBold,
    Archivo_400Regular,
    Archivo_600SemiBold,
    IBMPlexMono_500Medium,
  ]);
  const [title, text, textBold, figure] = await Promise.all(
    assets.map((asset) => readBase64(asset.localUri ?? asset.uri)),
  );
  return { title, text, textBold, figure };
}

export function captureView(view: View): Promise<string> {
  // drawViewHierarchyInRect, the default on iOS, fails for a view outside the screen.
  return captureRef(view, { format: 'png', result: 'data-uri', useRenderInContext: true });
}
