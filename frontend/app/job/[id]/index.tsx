import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobScreen } from '@/src/features/jobs/job-screen';

export default function JobRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobScreen key={id} id={id} />;
}
