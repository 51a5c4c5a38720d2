import { useIsFocused } from 'expo-router';
import { useDraft } from '@/src/data/use-draft';

/**
 * What a sheet is open on, or null. It is kept as a draft, so that after the app is killed the sheet
 * comes back with what was typed in it. A covered screen showing the same work keeps its own copy shut.
 */
export function useOpenSheet<Subject>(
  workId: string,
  name: string,
): [subject: Subject | null, open: (subject: Subject) => void, close: () => void] {
  const [subject, open, close] = useDraft<Subject | null>(`work:${workId}:open:${name}`, null);
  return [useIsFocused() ? subject : null, open, close];
}
