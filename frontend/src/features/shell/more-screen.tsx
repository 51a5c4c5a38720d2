import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { IconDisc } from '@/src/components/icon-disc';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { signOut } from '@/src/data/session-actions';
import { useAccount } from '@/src/data/use-account';
import { useMe } from '@/src/data/use-me';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { appVersion } from '@/src/device/app-config';
import { SigningSettings } from '@/src/features/signing/signing-settings';
import { sizes, spacing, tones } from '@/src/theme/tokens';
import { ModuleRows } from './module-rows';
import { menuModules } from './modules';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { user, site } = useMe();
  const { email, serverUrl } = useAccount();
  return (
    <Screen title={t('modules.more.title')} back={false}>
      <Card style={styles.identity}>
        <IconDisc icon="person" size={sizes.primary} />
        <Box style={styles.words}>
          <Text variant="heading">{user.name}</Text>
          <Text variant="label" tone="green">
            {t('roleAtSite', { role: t(`common:role.${user.role}`), site: site.name })}
          </Text>
          <Text variant="caption">{email}</Text>
        </Box>
      </Card>
      <ModuleRows modules={menuModules(user.role)} />
      <SigningSettings />
      <SignOut name={user.name} />
      <Text variant="caption" style={styles.about}>
        {t('about', { version: appVersion, server: serverUrl })}
      </Text>
    </Screen>
  );
}

function SignOut({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('shell');
  const { unsent } = useSyncStatus();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={t('signOut.title')}
        message={t('signOut.message', { name })}
        confirmLabel={t('signOut.action')}
        onConfirm={() => void signOut()}
      >
        {unsent > 0 && <Notice tone="warning" message={t('signOut.unsent', { count: unsent })} />}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderColor: tones.green.edge },
  words: { flex: 1, gap: 2 },
  about: { textAlign: 'center' },
});
