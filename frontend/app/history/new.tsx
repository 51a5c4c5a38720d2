import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewHistoryScreen } from '@/src/features/direct-history/new-history-screen';

export default function NewHistoryRoute(): ReactElement {
  const { assetId, from } = useLocalSearchParams<{ assetId?: string; from?: string }>();
  return <NewHistoryScreen key={`${assetId} ${from}`} assetId={assetId} from={from} />;
}
