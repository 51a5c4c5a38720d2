import { useMe } from '@/src/data/use-me';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { dockModules, sidebarModules, type ModuleKey } from './modules';

/** Whether the dock or sidebar leads straight to this module, whose list then needs no back button. */
export function useIsDestination(module: ModuleKey): boolean {
  const { role } = useMe().user;
  const listed = useIsWide() ? sidebarModules(role) : dockModules(role);
  return listed.some(({ key }) => key === module);
}
