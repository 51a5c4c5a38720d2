import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, radii, sizes, spacing } from '@/src/theme/tokens';
import { Box } from './box';

export interface SlidingPanelProps {
  tall: boolean;
  onClose: () => void;
  children: ReactNode;
}

const handleHeight = spacing.xl;
const slide = { duration: 180 };

/** The one module that needs Reanimated and Gesture Handler. Only its handle drags, so any list can scroll inside it. */
export function SlidingPanel({ tall, onClose, children }: SlidingPanelProps): ReactElement {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const room = height - handleHeight;
  return (
    <GestureHandlerRootView
      style={styles.fill}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {/* A responder and not a button, so that focus and screen readers skip it for the Close button. */}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Attached, its container clips, and a browser scrolls it to reach a control focused during the slide.
        detached
        animationConfigs={slide}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        onClose={onClose}
        handleComponent={Handle}
        backgroundComponent={Background}
        containerStyle={{ marginHorizontal: Math.max(0, (window.width - sizes.sheet) / 2) }}
      >
        <BottomSheetView style={tall ? { height: room } : { maxHeight: room }}>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle(): ReactElement {
  return (
    <Box style={styles.handle}>
      <Box style={styles.grip} />
    </Box>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Box style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { height: handleHeight, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.outline },
  background: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
});
