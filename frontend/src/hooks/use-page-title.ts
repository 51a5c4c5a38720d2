/** Names the browser's tab. A phone has none. */
export function usePageTitle(_title: string | undefined): void {}
