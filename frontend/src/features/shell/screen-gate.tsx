import { can } from '@millwright/domain';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useSession } from '@/src/data/session';
import { useMe } from '@/src/data/use-me';
import { Dormant } from './dormant';
import { ForbiddenScreen } from './forbidden-screen';
import { moduleOfRoute } from './modules';
import { SessionWait } from './session-wait';

interface GateProps {
  route: string;
  children: ReactNode;
}

/** Wraps every screen of a navigator. The tabs are a navigator of their own, which wraps each tab. */
export function screenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (route.name === '(tabs)') return children;
  return (
    <Dormant>
      <SessionGate route={route.name}>{children}</SessionGate>
    </Dormant>
  );
}

function SessionGate({ route, children }: GateProps): ReactNode {
  const status = useSession((session) => session.status);
  const accountKey = useSession((session) => session.account?.key);

  if (status === 'starting') return null;
  if (status === 'elsewhere' || status === 'failed') return <SessionWait status={status} />;
  if (route === 'sign-in') return children;
  if (status === 'signedOut') return <ToSignIn />;
  if (status === 'preparing') return <SessionWait status={status} />;
  return (
    <Fragment key={accountKey}>
      <RoleGate route={route}>{children}</RoleGate>
    </Fragment>
  );
}

function RoleGate({ route, children }: GateProps): ReactNode {
  const { role } = useMe().user;
  const module = moduleOfRoute(route);
  return module && !can(role, module.ability) ? (
    <ForbiddenScreen module={module.key} role={role} />
  ) : (
    children
  );
}

function ToSignIn(): ReactElement {
  const here = useUnstableGlobalHref();
  // More is where people sign out, and the next person should start at Home.
  const params = here === '/' || here === '/more' ? {} : { next: here };
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
