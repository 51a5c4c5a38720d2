import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';

/** Long enough for the screen to stop its camera and close its sheets, and for the next one to draw first. */
const settleMs = 400;

/** Hides a screen that is out of view from the keyboard and screen readers, and stops it from rendering. */
export function Dormant({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (focused) return;
    const timer = setTimeout(() => setSettled(true), settleMs);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [focused]);

  return (
    <Box style={focused ? styles.shown : styles.hidden}>
      <Freeze freeze={settled && !focused}>{children}</Freeze>
    </Box>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
