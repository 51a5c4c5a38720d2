import type { OpenSettings } from './settings';

/** A page cannot open the browser's settings. */
export const openSettings: OpenSettings = undefined;
