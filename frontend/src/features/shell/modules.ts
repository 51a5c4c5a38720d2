import { can, type Ability, type Role } from '@millwright/domain';
import type { Href } from 'expo-router';
import type { IconName } from '@/src/components/icon';

type FilledIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

interface Entry {
  href: Href;
  icon: FilledIcon;
  ability: Ability;
  /** The routes that belong to it, each with everything below it. */
  routes: readonly string[];
  /** A place to stay, listed in the sidebar. The others are forms, reached from Home and More. */
  place?: true;
}

/** Every part of the app, in menu order. The dock, sidebar, Home, More and the route guard all read this. */
const table = {
  home: { href: '/', icon: 'grid', ability: 'signIn', routes: ['index'], place: true },
  work: { href: '/work', icon: 'construct', ability: 'maintain', routes: ['work', 'job'], place: true },
  scan: { href: '/scan', icon: 'scan', ability: 'signIn', routes: ['scan'], place: true },
  approvals: {
    href: '/approvals',
    icon: 'shield-checkmark',
    ability: 'supervise',
    routes: ['approvals'],
    place: true,
  },
  planning: {
    href: '/planning',
    icon: 'calendar',
    ability: 'supervise',
    routes: ['planning', 'job/new', 'job/[id]/plan'],
    place: true,
  },
  directHistory: { href: '/history/new', icon: 'create', ability: 'maintain', routes: ['history/new'] },
  request: { href: '/request/new', icon: 'megaphone', ability: 'report', routes: ['request/new'] },
  inspection: { href: '/inspection/new', icon: 'clipboard', ability: 'report', routes: ['inspection'] },
  meters: { href: '/meters', icon: 'speedometer', ability: 'maintain', routes: ['meters', 'meter'] },
  histories: {
    href: '/histories',
    icon: 'time',
    ability: 'maintain',
    routes: ['histories', 'history'],
    place: true,
  },
  assets: {
    href: '/equipment',
    icon: 'cog',
    ability: 'viewAssets',
    routes: ['equipment', 'asset'],
    place: true,
  },
  requests: {
    href: '/requests',
    icon: 'file-tray-full',
    ability: 'report',
    routes: ['requests', 'request'],
    place: true,
  },
  transactions: {
    href: '/transaction/new',
    icon: 'swap-horizontal',
    ability: 'moveStock',
    routes: ['transaction'],
    place: true,
  },
  parts: { href: '/parts', icon: 'cube', ability: 'moveStock', routes: ['parts', 'part'], place: true },
  sync: { href: '/sync', icon: 'sync', ability: 'signIn', routes: ['sync'], place: true },
  more: {
    href: '/more',
    icon: 'ellipsis-horizontal-circle',
    ability: 'signIn',
    routes: ['more'],
    place: true,
  },
} satisfies Record<string, Entry>;

export type ModuleKey = keyof typeof table;

export interface Module extends Entry {
  key: ModuleKey;
}

const moduleOf = (key: ModuleKey): Module => ({ key, ...table[key] });

const modules = (Object.keys(table) as ModuleKey[]).map(moduleOf);

/** What each role has on either side of Scan. */
const besideScan: Record<Role, [ModuleKey, ModuleKey]> = {
  engineer: ['work', 'histories'],
  supervisor: ['work', 'approvals'],
  requester: ['requests', 'assets'],
  storeperson: ['parts', 'transactions'],
};

export function dockModules(role: Role): Module[] {
  const [left, right] = besideScan[role];
  return (['home', left, 'scan', right, 'more'] as const).map(moduleOf);
}

const allowed = (role: Role): Module[] => modules.filter(({ ability }) => can(role, ability));

export const sidebarModules = (role: Role): Module[] => allowed(role).filter(({ place }) => place);

/** The rows of Home and More, which leave out themselves and Scan. */
export const menuModules = (role: Role): Module[] =>
  allowed(role).filter(({ key }) => key !== 'home' && key !== 'scan' && key !== 'more');

/** The module with the closest claim on a route such as `job/[id]/review`. */
export function moduleOfRoute(route: string): Module | undefined {
  if (route === '') return undefined;
  return (
    modules.find(({ routes }) => routes.includes(route)) ??
    moduleOfRoute(route.split('/').slice(0, -1).join('/'))
  );
}
