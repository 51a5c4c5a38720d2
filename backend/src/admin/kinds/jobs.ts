import { randomUUID } from 'node:crypto';

import {
  can,
  compareText,
  isOutstanding,
  limits,
  newJobDefaults,
  type Priority,
  tasksFromSop,
  type WorkOrder,
} from '@millwright/domain';

import type { Account } from '../../accounts/accounts';
import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import { always, code, date, list, text, wholeNumber, whenNew } from '../cells/columns';
import { instantOf, writtenDateOf } from '../cells/dates';
import type { Catalogue } from '../import/catalogue';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import { atChosenSite, eachRow, optional, remark, required, save } from './rows';
import { sopCodeOf, sopCopies } from './sop-copies';

const columns = {
  number: always(code('The key')),
  asset: whenNew(code("The asset's code")),
  description: text("What is to be done. A new job without one takes its SOP's title", limits.longText),
  sop: code('The code of the SOP whose steps become its tasks'),
  assignees: list(text('E-mails of engineers or supervisors of its site')),
  priority: wholeNumber<Priority>('1 (highest) to 4. New jobs take 3', 1, 4),
  dueAt: date('A date alone means the end of that day. New jobs are due in 7 days'),
};

function assigneeId(
  catalogue: Catalogue,
  account: Account | undefined,
  email: string,
  siteId: string,
): string {
  if (!account) reject(`there is no user ${quoted(email)}. Import them first`, 'assignees');
  const user = account.siteId === siteId ? catalogue.get(siteId, 'user', account.userId) : undefined;
  if (!user)
    reject(`${quoted(email)} is not at ${catalogue.site(siteId).code}, where the asset is`, 'assignees');
  if (!user.active || !can(user.role, 'maintain'))
    reject(`${quoted(email)} is not an active engineer or supervisor`, 'assignees');
  return user.id;
}

export const jobs: Kind<typeof columns> = {
  name: 'jobs',
  about:
    'Work orders still to be done. An import never resets progress, and an export leaves out finished jobs',
  columns,
  rowLimit: importLimits.rows,
  reads: ['asset', 'sop', 'user', 'workOrder'],
  jobNumbers: (rows) => rows.map(({ values }) => values.number),

  async apply(rows, plan) {
    const { catalogue, now } = plan;
    const copies = sopCopies(catalogue);
    const accounts = new Map(plan.accounts.map((account) => [account.email, account]));
    const byNumber = new Map(catalogue.all('workOrder').map((job) => [keyOf(job.record.number ?? ''), job]));

    await eachRow(rows, plan, ['number'], (given) => {
      const before = byNumber.get(keyOf(given.number));
      const stored = before?.record;
      const assetCode =
        given.asset ?? (before && catalogue.get(before.siteId, 'asset', before.record.assetId)?.code);
      const { siteId, record: asset } = atChosenSite(plan, 'asset', required(assetCode, 'asset'));
      // A phone with no signal may hold work on the job, so even one that looks untouched stays put.
      const advice = 'Cancel it in the app, and import the work under a new number';
      if (stored && stored.assetId !== asset.id)
        reject(`${stored.number} is a job on another asset. ${advice}`, 'asset');
      if (stored && !isOutstanding(stored)) {
        remark(plan, 'Jobs already completed or cancelled, which were left as they are');
        return 'unchanged';
      }
      if (!stored && asset.status === 'retired')
        reject(`${asset.code} is retired, and takes no new work`, 'asset');

      const sopId = optional(given.sop && copies.idAt(siteId, given.sop, 'sop'), stored?.sopId);
      if (stored && sopId !== stored.sopId)
        reject(`${stored.number} has its tasks already. ${advice}`, 'sop');
      const sop = sopId ? catalogue.get(siteId, 'sop', sopId) : undefined;

      const assigneeIds = given.assignees?.map((email) => {
        const account = accounts.get(keyOf(email));
        if (account && stored?.assigneeIds.includes(account.userId)) return account.userId;
        return assigneeId(catalogue, account, email, siteId);
      });
      const job = stored ?? {
        id: randomUUID(),
        number: given.number,
        origin: 'planned' as const,
        ...newJobDefaults(now),
      };
      const record: WorkOrder = {
        ...job,
        assetId: asset.id,
        sopId,
        description: required(given.description ?? stored?.description ?? sop?.title, 'description'),
        assigneeIds: given.assignees === undefined ? job.assigneeIds : [...new Set(assigneeIds)],
        priority: given.priority ?? job.priority,
        dueAt: given.dueAt ? instantOf(given.dueAt, catalogue.site(siteId).timeZone, 'end') : job.dueAt,
      };
      if (!stored && sop)
        for (const task of tasksFromSop(record.id, sop)) catalogue.put(siteId, 'task', task);
      return save(plan, 'workOrder', before, { siteId, record });
    });
  },

  exported({ catalogue, accounts }) {
    const emails = new Map(accounts.map(({ userId, email }) => [userId, email]));
    return catalogue
      .all('workOrder')
      .filter(({ record }) => isOutstanding(record))
      .map(({ siteId, record }) => ({
        siteId,
        values: {
          ...record,
          number: record.number ?? '',
          asset: catalogue.get(siteId, 'asset', record.assetId)?.code,
          sop: sopCodeOf(catalogue, siteId, record.sopId),
          assignees: record.assigneeIds.flatMap((id) => emails.get(id) ?? []),
          dueAt: writtenDateOf(record.dueAt, catalogue.site(siteId).timeZone, 'end'),
        },
      }))
      .sort((a, b) => compareText(a.values.number, b.values.number));
  },
};
