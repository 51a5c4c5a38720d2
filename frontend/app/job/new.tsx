import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewJobScreen } from '@/src/features/planning/new-job-screen';

export default function NewJobRoute(): ReactElement {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  return <NewJobScreen key={assetId} assetId={assetId} />;
}
