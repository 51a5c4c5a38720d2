import { randomUUID } from 'node:crypto';

import { compareText, type User } from '@millwright/domain';

import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import { always, checked, oneOf, price, text, whenNew, yesNo } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import { eachRow, optional, remark, required, siteColumn, siteFor } from './rows';

const emailIn = (value: string): string | undefined =>
  /^[^\s@|,;<>]+@[^\s@|,;<>]*[^\s@|,;<>.]$/.test(value) && value.length <= 254 ? keyOf(value) : undefined;

const columns = {
  email: always(checked('The key, and what they sign in with', 'an e-mail address', emailIn)),
  name: whenNew(text('As colleagues see it')),
  role: whenNew(oneOf(['engineer', 'supervisor', 'requester', 'storeperson'])),
  site: siteColumn,
  labourRate: price("Cost of an hour, in the site's currency"),
  active: yesNo('No ends their sign-ins. New users are active'),
};

export const users: Kind<typeof columns> = {
  name: 'users',
  about: 'A new user cannot sign in until `millwright password` gives them a password',
  columns,
  rowLimit: importLimits.rows,
  reads: ['user', 'timer'],

  async apply(rows, plan) {
    const { catalogue } = plan;
    const accounts = new Map(plan.accounts.map((account) => [account.email, account]));
    await eachRow(rows, plan, ['email'], (given) => {
      const account = accounts.get(given.email);
      const stored = account && catalogue.get(account.siteId, 'user', account.userId);
      const siteId = siteFor(plan, given.site, account?.siteId);
      const user: User = {
        biometricEnrolled: false,
        ...stored,
        id: account?.userId ?? randomUUID(),
        siteId,
        name: required(given.name ?? stored?.name, 'name'),
        role: required(given.role ?? stored?.role, 'role'),
        labourRate: optional(given.labourRate, stored?.labourRate),
        active: given.active ?? stored?.active ?? true,
      };

      if (stored && stored.siteId !== siteId) {
        if (catalogue.get(stored.siteId, 'timer', stored.id))
          reject(`${quoted(stored.name)} has a timer running, which must stop before they move`, 'site');
        // The site that they leave still needs their name for the work that they did there.
        catalogue.put(stored.siteId, 'user', { ...stored, active: false });
      }
      if (!catalogue.put(siteId, 'user', user)) return 'unchanged';
      plan.changedAccounts.push({ email: given.email, userId: user.id, siteId });
      if (!stored)
        remark(plan, 'New users, who each need `millwright password EMAIL` before they can sign in');
      return stored ? 'updated' : 'added';
    });
  },

  exported: ({ catalogue, accounts }) =>
    accounts
      .toSorted((a, b) => compareText(a.email, b.email))
      .map(({ email, userId, siteId }) => {
        const { name, role, labourRate, active } = catalogue.get(siteId, 'user', userId) as User;
        return {
          siteId,
          values: { email, name, role, site: catalogue.site(siteId).code, labourRate, active },
        };
      }),
};
