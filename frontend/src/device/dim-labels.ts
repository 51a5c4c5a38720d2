import type { View } from 'react-native';

/** Watches the camera preview inside `preview` until the returned function is called. */
export type WatchForDimLabels = (preview: View | null, onRead: (text: string) => void) => () => void;

/** A phone's own barcode reader needs no help. */
export const watchForDimLabels: WatchForDimLabels = () => () => {};
