import { Platform, type ViewStyle } from 'react-native';
import { colors, glows } from './tokens';

/** The dark ground with its two still glows, behind every screen. */
export const ground: ViewStyle = {
  backgroundColor: colors.ground,
  [Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage']: glows,
};
