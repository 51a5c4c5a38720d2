import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoriesScreen } from '@/src/features/histories/histories-screen';

export default function HistoriesRoute(): ReactElement {
  const { assetId, engineerId } = useLocalSearchParams<{ assetId?: string; engineerId?: string }>();
  return <HistoriesScreen key={`${assetId} ${engineerId}`} initialFilter={{ assetId, engineerId }} />;
}
