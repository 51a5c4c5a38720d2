import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { showToast } from '@/src/components/toast';
import { pushService } from '@/src/device/push';
import { SigningHost } from '@/src/features/signing/signing-host';
import { prepareForOffline } from './prepare-for-offline';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function AccountServices(): ReactElement {
  useEffect(() => pushService.onOpen((id) => router.navigate({ pathname: '/job/[id]', params: { id } })), []);
  useEffect(
    () =>
      pushService.onMessage(({ title, body }) => showToast({ message: `${title} · ${body}`, tone: 'blue' })),
    [],
  );
  useEffect(prepareForOffline, []);
  return <SigningHost />;
}
