import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Holds one row of a FlashList. A browser reports a size some time after the layout, when the list may
 * have lost the row, and FlashList then throws. So the size goes to the row that is here now, if any is.
 */
export function ListCell({ onLayout, index: _index, ...rest }: ViewProps & { index: number }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
