import type { Sop } from '@millwright/domain';
import { z } from 'zod';
import { optionalText } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';

const checklist = z.object({
  checks: z.array(z.object({ result: z.enum(['pass', 'fail']).nullable(), note: optionalText() })),
});

export const checklistSchema = ({ steps }: Sop): typeof checklist =>
  checklist.superRefine(({ checks }, context) => {
    for (const [index, { mandatory }] of steps.entries()) {
      if (mandatory && !checks[index]?.result) {
        const message = i18n.t('inspections:form.answerRequired');
        context.addIssue({ code: 'custom', path: ['checks', index, 'result'], message });
      }
    }
    if (checks.every(({ result }) => !result) && steps.every(({ mandatory }) => !mandatory))
      context.addIssue({
        code: 'custom',
        path: ['checks'],
        message: i18n.t('inspections:form.noneAnswered'),
      });
  });

export const blankChecklist = ({ steps }: Sop): z.input<typeof checklist> => ({
  checks: steps.map(() => ({ result: null, note: '' })),
});

/** A draft belongs to the steps as they were asked, so that an edited checklist never inherits answers to other questions. */
export function checklistKey(assetId: string, { steps }: Sop): string {
  const wording = [...steps.map(({ text }) => text).join('\n')];
  const digest = wording.reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 0);
  return `inspection:${assetId}:${digest}`;
}
