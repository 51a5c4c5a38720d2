import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Screen } from '@/src/components/screen';
import { useSession } from '@/src/data/session';
import { Brand } from '@/src/features/shell/brand';
import { SigningOffer } from '@/src/features/signing/signing-offer';
import { spacing } from '@/src/theme/tokens';
import { SignInForm } from './sign-in-form';

/** Only a path of this app: a link must not be able to send someone elsewhere once they have signed in. */
const ownPath = /^\/(?!sign-in)[a-z]/;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { next } = useLocalSearchParams();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const goOn = useCallback(
    () => router.dismissTo(typeof next === 'string' && ownPath.test(next) ? (next as Href) : '/'),
    [next],
  );

  return (
    <Screen title={t('title')} header={null}>
      <Box style={styles.column}>
        <Brand />
        {signedIn ? <SigningOffer onDone={goOn} /> : <SignInForm />}
      </Box>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.xl,
  },
});
