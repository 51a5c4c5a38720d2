import type { Intent, RecordReader } from '@millwright/domain';
import { useMemo, type DependencyList } from 'react';
import { describeProblem } from '@/src/data/describe-problem';
import { useEngine } from '@/src/data/use-engine';
import { useSelect } from '@/src/data/use-records';

/** What the task, time, parts and attachment sections work on, be it a job, a history or an unsaved draft. */
export interface WorkEditor {
  /** The `parentId` of its lines. */
  id: string;
  /** Only a direct history reserves parts. */
  mayReserve: boolean;
  /** Only on a draft, where nothing has been recorded yet: takes lines out as if they had never been added. */
  discard?(...lineIds: string[]): void;
  /** The device's records as this work sees them. */
  view(records: RecordReader): RecordReader;
  /** All or nothing. Resolves with the reason in words if it is refused. */
  submit(...intents: Intent[]): Promise<string | undefined>;
}

/** Edits work that is on record: each step goes into the queue as it happens. */
export function useRecordedWork(id: string, mayReserve = false): WorkEditor {
  const engine = useEngine();
  return useMemo(
    () => ({
      id,
      mayReserve,
      view: (records) => records,
      async submit(...intents) {
        const outcome = await engine.submit(intents);
        return outcome.ok ? undefined : describeProblem(outcome.refusal);
      },
    }),
    [engine, id, mayReserve],
  );
}

export function useWorkSelect<T>(
  editor: WorkEditor,
  select: (records: RecordReader) => T,
  deps: DependencyList = [],
): T {
  return useSelect((records) => select(editor.view(records)), [editor, ...deps]);
}
