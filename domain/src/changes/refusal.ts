/** Every reason for which a change is refused, in English. `{{name}}` is filled from the details. */
export const refusalMessages = {
  invalid: '{{problem}}',
  forbidden: 'Your role does not allow this.',
  signature_required: 'This needs a signature.',
  not_found: 'There is no such {{entity}} at your site.',
  already_exists: 'This {{entity}} has already been recorded.',
  not_yours: 'Only the person who recorded this can change it.',
  reason_required: 'Give a reason.',
  asset_retired: '{{asset}} is retired and takes no new work.',
  not_assignable: '{{name}} cannot be given jobs.',
  job_closed: 'This job is already {{status}}.',
  history_closed: 'This work is approved or cancelled, so it can no longer be changed.',
  task_signed: '"{{task}}" is mandatory and the job is signed. A supervisor can send it back.',
  tasks_missing: 'Finish the mandatory tasks first: {{tasks}}.',
  scan_required: 'Scan {{asset}} to complete this job, or ask a supervisor for an override.',
  wrong_asset: 'Wrong asset. This job needs a tag of {{asset}}.',
  end_before_start: 'The end must be after the start.',
  time_too_long: 'One time entry can be at most {{days}} days.',
  insufficient_stock: 'Not enough {{part}} in {{store}}: {{available}} available.',
  return_exceeds_issued: 'Only {{issued}} of {{part}} can be returned from this job.',
  part_incomplete: 'Name a part and its store, or give a description and a cost.',
  non_stock_issue_only: 'A non-stock item cannot be reserved or returned. Remove its line instead.',
  reserve_direct_only: 'Only a direct history can reserve parts.',
  return_instead: 'Stock has moved, so return the part instead of removing its line.',
  upload_missing: 'A photo or document has not reached the server.',
  reading_below_last:
    '{{value}} is below the last reading of {{last}} {{unit}}. Confirm a reset if the meter was reset.',
  reading_below_earlier: 'A reading on that date must be at least {{bound}} {{unit}}, the one before it.',
  reading_above_later: 'A reading on that date can be at most {{bound}} {{unit}}, the one after it.',
  reading_in_future: 'That date is more than a day ahead.',
  reset_backdated: 'A reset cannot be dated before the latest reading.',
  answers_missing: 'Answer the mandatory checks first: {{steps}}.',
  own_history: 'You worked on and signed this history, so another supervisor must decide it.',
  already_decided: 'This has already been {{status}}.',
  stale_revision: 'This history has changed since you opened it. Review it again.',
  server_error:
    'The server failed on this change. Try it again, and tell your administrator if it keeps failing.',
} as const;

export type RefusalCode = keyof typeof refusalMessages;

export interface Refusal {
  code: RefusalCode;
  message: string;
  details: Record<string, string>;
}

export function refusalOf(code: RefusalCode, details: Refusal['details'] = {}): Refusal {
  const message = refusalMessages[code].replace(/{{(\w+)}}/g, (_, name: string) => details[name] ?? '');
  return { code, message, details };
}

/** Not an `Error`: it never leaves `applyChange`, and a stack trace costs more than most changes do. */
export class Refused {
  constructor(readonly refusal: Refusal) {}
}

export function refuse(code: RefusalCode, details?: Refusal['details']): never {
  throw new Refused(refusalOf(code, details));
}
