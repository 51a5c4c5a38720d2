import { createInterface } from 'node:readline';

import { findAccounts, setPassword } from '../../accounts/accounts';
import { readRecord } from '../../records/read';
import { withStore } from '../settings';

async function askTwice(): Promise<string> {
  // With no output, nothing that is typed shows. Ctrl-C and Ctrl-D end the lines.
  const terminal = createInterface({ input: process.stdin, terminal: true, historySize: 0 });
  const lines = terminal[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const { done, value } = await lines.next();
    process.stderr.write('\n');
    if (done) throw new Error('Cancelled. Nothing was changed.');
    return value;
  }
  try {
    const password = await ask('New password: ');
    if (password !== (await ask('Again: ')))
      throw new Error('The two passwords differ. Nothing was changed.');
    return password;
  } finally {
    terminal.close();
  }
}

async function firstLineOfInput(): Promise<string> {
  for await (const line of createInterface({ input: process.stdin })) return line;
  throw new Error('Standard input holds no password.');
}

export const runPassword = (email: string): Promise<void> =>
  withStore(async (store) => {
    const [account] = (await findAccounts(store.db, [email])).values();
    if (!account) throw new Error(`No user has the e-mail address ${email}. Import them first.`);
    await setPassword(store, email, await (process.stdin.isTTY ? askTwice() : firstLineOfInput()));
    console.log(`Set the password of ${email}, and ended their sign-ins.`);
    const user = await readRecord(store.db, account.siteId, 'user', account.userId);
    if (!user?.active) console.error('They cannot sign in until you import them with active set to yes.');
  });
