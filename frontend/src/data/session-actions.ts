import { createApi } from '../api/client';
import { failedAs } from '../api/failure';
import { loadSchemas } from '../api/load-schemas';
import { serverUrlOf } from '../api/server-address';
import { defaultServerUrl } from '../device/app-config';
import { crashReports } from '../device/crash-reports';
import { inspectLaunch } from '../device/launch';
import { pushService } from '../device/push';
import { storage } from '../device/storage';
import { tokenStore } from '../device/token-store';
import { afterFirstScreen, whenIdle } from '../hooks/first-screen';
import { i18n } from '../i18n';
import { takeTurns } from '../sync/in-turn';
import { decode, encode } from '../sync/stored-values';
import { type Account, type Identity, openAccount } from './account';
import { describeError } from './describe-problem';
import { meIn } from './me';
import { currentAccount, type Session, useSession } from './session';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

export type SignInResult = { ok: true } | { ok: false; field: 'serverUrl' | 'password'; message: string };

const identityKey = 'device/identity';

const inTurn = takeTurns();
const { setState, getState } = useSession;

function showOnceKnown(account: Account): void {
  let role: string | undefined;
  const look = (): void => {
    const me = meIn(account.engine.records, account.userId);
    if (!me || me.user.role === role || account.signal.aborted) return;
    role = me.user.role;
    crashReports.setUser({ id: account.userId, role });
    setState({ status: 'signedIn' });
  };
  account.signal.addEventListener('abort', account.engine.subscribe(look));
  look();
}

async function unpackWhileIdle({ engine, signal }: Account): Promise<void> {
  await engine.loadRest();
  do await whenIdle();
  while (!signal.aborted && engine.unpackAhead());
}

/** Reads the big tables and tries the network. */
async function warmUp(account: Account): Promise<void> {
  if (account.engine.holds('workOrder')) await afterFirstScreen();
  if (account.signal.aborted) return;
  void pushService.register().catch(crashReports.reportError);
  unpackWhileIdle(account).catch(crashReports.reportError);
  await Promise.all([account.engine.start(), loadSchemas()]);
  // Only now: a browser finds this module in the shared script, which came with the schemas.
  (await import('./server-reads')).readsOf(account);
}

async function enter(identity: Identity, token: string, takeOver: boolean): Promise<Account | undefined> {
  const account: Account | undefined = await openAccount(identity, token, {
    takeOver,
    onUnauthorized: () => void inTurn(async () => account && !account.signal.aborted && end('expired')),
    onLost() {
      setState({ status: 'elsewhere' });
      void inTurn(async () => account?.close());
    },
  });
  if (!account) return void setState({ status: 'elsewhere' });

  setState({ account, status: 'preparing' });
  showOnceKnown(account);
  // Whatever fails to load here is asked for again by the first thing that needs it.
  warmUp(account).catch(() => undefined);
  return account;
}

async function end(notice?: Session['notice']): Promise<void> {
  setState({ status: 'signedOut', notice });
  crashReports.setUser(undefined);
  const steps = [tokenStore.clear(), getState().account?.close(), pushService.unregister()];
  await Promise.all(steps.map((step) => step?.catch(crashReports.reportError)));
}

function resume(takeOver: boolean): Promise<void> {
  return inTurn(async () => {
    if (getState().account?.signal.aborted === false) return;
    try {
      const [launch, stored, token] = await Promise.all([
        inspectLaunch(),
        storage.get(identityKey),
        tokenStore.get(),
      ]);
      const identity = stored === undefined ? undefined : decode<Identity>(stored);
      setState({
        serverUrl: identity?.serverUrl ?? defaultServerUrl(),
        lastEmail: identity?.email,
        notice: launch === 'emptied' ? 'emptied' : undefined,
      });
      if (identity && token) await enter(identity, token, takeOver);
      else setState({ status: 'signedOut' });
    } catch (error) {
      crashReports.reportError(error);
      setState({ status: 'failed', error: describeError(error) });
    }
  });
}

/** Opens as whoever was signed in, with or without a signal. */
export const startSession = (): Promise<void> => resume(false);

export const takeOver = (): Promise<void> => resume(true);

/** Resolves when the first records are here, or when it is clear that they must wait for a signal. */
function firstRecords({ engine, signal }: Account): Promise<void> {
  return new Promise((resolve) => {
    const look = (): void => {
      if (getState().status === 'preparing' && engine.status.online && !signal.aborted) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = engine.subscribe(look);
    signal.addEventListener('abort', look);
    look();
  });
}

export async function signIn({ serverUrl: typed, email, password }: Credentials): Promise<SignInResult> {
  const serverUrl = serverUrlOf(typed);
  if (!serverUrl) return { ok: false, field: 'serverUrl', message: i18n.t('refusals:bad_address') };
  try {
    const { token, user } = await createApi({ serverUrl }).logIn(email.trim(), password);
    const identity: Identity = { serverUrl, userId: user.id, email: user.email };
    const account = await inTurn(async () => {
      await getState().account?.close();
      // In this order, a crash can never leave one user's token beside another's queue.
      await tokenStore.clear();
      await storage.set(identityKey, encode(identity));
      await tokenStore.set(token);
      setState({ serverUrl, lastEmail: user.email, notice: undefined });
      return enter(identity, token, false);
    });
    if (account) await firstRecords(account);
    return { ok: true };
  } catch (error) {
    const isAddress = failedAs(error, 'unreachable', 'timeout', 'notOurServer');
    return { ok: false, field: isAddress ? 'serverUrl' : 'password', message: describeError(error) };
  }
}

/** The user's queue and drafts stay on the device, for when they sign in again. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const { account } = getState();
    await end();
    // With no signal the token is only forgotten here, and runs out on the server.
    account?.api.logOut().catch(() => undefined);
  });
}

export async function checkPassword(
  password: string,
): Promise<{ ok: true } | { ok: false; message: string }> {
  const { serverUrl, email } = currentAccount();
  try {
    const { token } = await createApi({ serverUrl }).logIn(email, password);
    createApi({ serverUrl, token })
      .logOut()
      .catch(() => undefined);
    return { ok: true };
  } catch (error) {
    const message = failedAs(error, 'unauthorized')
      ? i18n.t('refusals:wrong_password')
      : describeError(error);
    return { ok: false, message };
  }
}
