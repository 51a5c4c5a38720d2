import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { colors, radii, spacing, tones } from '@/src/theme/tokens';
import { SigningSetUp } from './signing-set-up';
import { useSigningState } from './use-signing-state';

/** Follows a sign-in. It is done once the user is set up, which for some is at once. */
export function SigningOffer({ onDone }: { onDone(): void }): ReactElement | null {
  const { t } = useTranslation('signing');
  const state = useSigningState();

  const passThrough = useEffectEvent(onDone);
  const enrolled = state?.enrolled;
  useEffect(() => {
    if (enrolled) passThrough();
  }, [enrolled]);

  if (!state || enrolled) return null;
  return (
    <Card style={styles.card}>
      <Box style={styles.disc}>
        <Icon name={state.hasAuthenticator ? 'finger-print' : 'keypad'} size={36} color={colors.green} />
      </Box>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('setUp.title')}
      </Text>
      <SigningSetUp state={state} />
      <Button variant="text" label={t('setUp.notNow')} onPress={onDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  disc: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.green.edge,
    backgroundColor: tones.green.tint,
  },
});
