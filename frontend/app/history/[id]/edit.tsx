import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditHistoryScreen } from '@/src/features/direct-history/edit-history-screen';

export default function EditHistoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditHistoryScreen key={id} id={id} />;
}
