import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

// Icons are decoration, so the app goes on without them.
loadAsync(Ionicons.font).catch(() => undefined);

/** A browser fills the icons in when the font arrives, with nothing rendered again. */
export const useIconFont = (): boolean => true;
