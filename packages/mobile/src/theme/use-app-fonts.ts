import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Nunito_600SemiBold, Nunito_800ExtraBold, Nunito_900Black });
  return isLoaded || error !== null;
}
