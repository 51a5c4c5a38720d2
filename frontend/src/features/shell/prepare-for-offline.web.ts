import { ctx as routes } from 'expo-router/_ctx';
import { SheetPanel } from '@/src/components/sheet-panel.web';
import { onLinkChange } from '@/src/device/connectivity';
import { afterFirstScreen, whenIdle } from '@/src/hooks/first-screen';

/** A job is what is most often opened first. */
const urgency = (route: string): number =>
  Number(route.startsWith('./job/[id]/index')) + Number(route.startsWith('./job/'));

async function loadScreens(): Promise<void> {
  const names: string[] = routes.keys();
  for (const route of names.sort((a, b) => urgency(b) - urgency(a))) {
    await routes(route);
    await whenIdle();
  }
  await SheetPanel.preload();
}

/** The worker keeps every exported file, the icon font and the barcode reader included. */
async function installWorker(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  await navigator.serviceWorker.ready;
}

async function prepare(): Promise<void> {
  await afterFirstScreen();
  await Promise.all([loadScreens(), installWorker()]);
  document.documentElement.dataset.offlineReady = '';
}

/** Fetches the rest of the web build, so that every screen opens at once and with no network. */
export function prepareForOffline(): (() => void) | void {
  // It fails with no network, and on plain HTTP, which allows no worker. Screens then load as they are opened.
  const attempt = (): void => void prepare().catch(() => undefined);
  attempt();
  return onLinkChange((connected) => {
    if (connected) attempt();
  });
}
