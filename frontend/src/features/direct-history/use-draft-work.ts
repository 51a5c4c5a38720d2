import { type Change, toInstant } from '@millwright/domain';
import { useMemo } from 'react';
import { describeProblem } from '@/src/data/describe-problem';
import { useAccount } from '@/src/data/use-account';
import { useMe } from '@/src/data/use-me';
import type { WorkEditor } from '@/src/features/work/work-editor';
import { rehearse, subjectOf, type Rehearsal } from './draft-lines';
import { draftKey, stepOf, type HistoryDraft } from './history-draft';

export interface DraftWork extends WorkEditor {
  discard(...lineIds: string[]): void;
  rehearsal(): Rehearsal;
}

/** Edits a direct history that is still a draft: each step is judged by the real rules, and nothing is queued. */
export function useDraftWork({ id, steps }: HistoryDraft): DraftWork {
  const { engine, drafts } = useAccount();
  const { user, site } = useMe();
  return useMemo(() => {
    const run = (tried: readonly Change[]): Rehearsal =>
      rehearse(engine.records, { user, site, now: toInstant(Date.now()) }, id, tried);
    const byRevision = new Map<number, Rehearsal>();

    // An Undo outlives the render that offered it, so edits start from what is stored now.
    const stored = (): Change[] => drafts.get<HistoryDraft>(draftKey)?.steps ?? [];

    function store(next: Change[]): void {
      const draft = drafts.get<HistoryDraft>(draftKey);
      if (draft?.id === id) drafts.set(draftKey, { ...draft, steps: next, linesEdited: true });
    }

    function rehearsal(): Rehearsal {
      const current = byRevision.get(engine.revision) ?? run(steps);
      byRevision.clear();
      byRevision.set(engine.revision, current);
      return current;
    }

    const without = (from: Change[], lineIds: readonly (string | undefined)[]): Change[] =>
      from.filter((step) => !lineIds.includes(subjectOf(step)));

    return {
      id,
      mayReserve: true,
      rehearsal,
      view: () => rehearsal().records,
      discard: (...lineIds) => store(without(stored(), lineIds)),
      async submit(...intents) {
        const added = intents.map(stepOf);
        const removedIds = added.filter(({ op }) => op === 'delete').map(subjectOf);
        const next = without([...stored(), ...added], removedIds);
        const refused = run(next).refused.find(({ step }) => added.includes(step));
        if (refused) return describeProblem(refused.refusal);
        store(next);
        return undefined;
      },
    };
  }, [engine, drafts, user, site, id, steps]);
}
