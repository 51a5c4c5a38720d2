import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Whether icons can be drawn. A phone does not fill them in when the font arrives. */
export function useIconFont(): boolean {
  const [loaded, error] = useFonts(Ionicons.font);
  return loaded || error !== null;
}
