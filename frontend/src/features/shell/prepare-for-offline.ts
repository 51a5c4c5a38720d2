/** A phone has the whole app installed, so there is nothing to fetch. */
export function prepareForOffline(): (() => void) | void {}
