import type { Intent } from '@millwright/domain';
import { useMemo, useState } from 'react';
import type { Problem } from '../api/failure';
import { describeProblem } from './describe-problem';
import { useEngine } from './use-engine';

type Intents = Intent | readonly Intent[];

export interface Submitter {
  /** True once the changes are safe on the device. */
  submit(intents: Intents): Promise<boolean>;
  /** Whether the rules would take them once signed. Nothing is queued. */
  check(intents: Intents): Promise<boolean>;
  error?: string;
  refusal?: Problem;
  clearError(): void;
}

export function useSubmit(): Submitter {
  const engine = useEngine();
  const [refusal, setRefusal] = useState<Problem>();
  const actions = useMemo(() => {
    const passes = (problem: Problem | undefined): boolean => {
      setRefusal(problem);
      return !problem;
    };
    return {
      async submit(intents: Intents) {
        const verdict = await engine.submit(intents);
        return passes(verdict.ok ? undefined : verdict.refusal);
      },
      check: async (intents: Intents) => passes(await engine.check(intents)),
      clearError: () => setRefusal(undefined),
    };
  }, [engine]);
  return { ...actions, refusal, error: refusal && describeProblem(refusal) };
}
