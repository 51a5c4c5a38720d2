import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, tones, type Tone } from '@/src/theme/tokens';
import { toneSurface } from '@/src/theme/tone-styles';
import { Box } from './box';
import { Icon, type IconName } from './icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'green', size = sizes.disc }: IconDiscProps): ReactElement {
  return (
    <Box style={[styles.disc, toneSurface[tone], { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].color} />
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
