// A phone has its whole bundle at hand, so only the web build loads the panel on demand.
export { SlidingPanel as SheetPanel } from './sliding-panel';
