import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/src/features/histories/history-screen';

export default function HistoryRoute(): ReactElement {
  const { id, assetId } = useLocalSearchParams<{ id: string; assetId?: string }>();
  return <HistoryScreen key={id} id={id} assetId={assetId} />;
}
