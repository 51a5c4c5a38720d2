import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MetersScreen } from '@/src/features/meters/meters-screen';

export default function MetersRoute(): ReactElement {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  return <MetersScreen assetId={assetId} />;
}
