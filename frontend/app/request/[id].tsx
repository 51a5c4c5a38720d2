import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestScreen } from '@/src/features/requests/request-screen';

export default function RequestRoute(): ReactElement {
  const { id, assetId, at } = useLocalSearchParams<{ id: string; assetId?: string; at?: string }>();
  return <RequestScreen id={id} assetId={assetId} at={at} />;
}
