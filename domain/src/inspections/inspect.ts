import { viewOf } from '../access/visibility';
import { assetInService } from '../assets/status';
import { type Handler, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';

export const recordInspection: Handler<'inspection.create'> = (
  context,
  { id, assetId, sopId, answers, signature },
) => {
  const { records, user, at } = context;
  const signedBy = requireSignature(context, signature);
  assetInService(context, assetId);
  const sop = viewOf(user, 'sop', records.need('sop', sopId)) ?? refuse('not_found', { entity: 'sop' });

  const byStep = new Map(answers.map((answer) => [answer.stepIndex, answer]));
  if (byStep.size < answers.length) refuse('invalid', { problem: 'answers: a step is answered twice' });

  // Answers that carry their own text were given to the checklist as it then stood.
  const carryText = answers.every(({ text }) => text !== undefined);
  const unanswered = sop.steps.filter(({ mandatory }, index) => mandatory && !byStep.has(index));
  if (unanswered.length > 0 && !(carryText && records.complete)) {
    refuse('answers_missing', { steps: unanswered.map(({ text }) => text).join('; ') });
  }

  records.create('inspection', {
    id,
    assetId,
    sopId,
    title: sop.title,
    answers: answers.map(({ stepIndex, result, note = '', text = sop.steps[stepIndex]?.text }) => ({
      stepIndex,
      text: text ?? refuse('invalid', { problem: `answers: the checklist has no step ${stepIndex}` }),
      result,
      note,
    })),
    createdBy: user.id,
    at,
    signature: signedBy,
  });
};
