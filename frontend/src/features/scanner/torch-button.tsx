import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/src/components/icon';
import { Touchable } from '@/src/components/touchable';
import { colors, radii, sizes } from '@/src/theme/tokens';

interface TorchButtonProps {
  on: boolean;
  onChange(on: boolean): void;
}

export function TorchButton({ on, onChange }: TorchButtonProps): ReactElement {
  const { t } = useTranslation('device');
  return (
    <Touchable
      aria-label={t(on ? 'torchOff' : 'torchOn')}
      onPress={() => onChange(!on)}
      style={[styles.button, on && styles.on]}
    >
      <Icon name="flashlight" size={24} color={on ? colors.onAccent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.primary,
    height: sizes.primary,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
  },
  on: { backgroundColor: colors.amber },
});
