import { onDemand } from './on-demand';

export const SheetPanel = onDemand(async () => (await import('./sliding-panel')).SlidingPanel);
