import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TransactionScreen } from '@/src/features/stock/transaction-screen';

export default function TransactionRoute(): ReactElement {
  const { partId, jobId } = useLocalSearchParams<{ partId?: string; jobId?: string }>();
  return <TransactionScreen key={`${partId}:${jobId}`} partId={partId} jobId={jobId} />;
}
