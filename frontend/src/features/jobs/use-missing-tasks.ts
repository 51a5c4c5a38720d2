import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '@/src/theme/tokens';

interface MissingTasks {
  showMissing: boolean;
  /** Marks the missing tasks, and scrolls to the first. */
  pointOut(): void;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  firstMissingRef: RefObject<View | null>;
}

export function useMissingTasks(): MissingTasks {
  const [attempts, setAttempts] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const firstMissingRef = useRef<View>(null);

  useEffect(() => {
    if (attempts === 0 || !contentRef.current) return;
    firstMissingRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xxl) }),
    );
  }, [attempts]);

  const pointOut = (): void => setAttempts((count) => count + 1);
  return { showMissing: attempts > 0, pointOut, scrollRef, contentRef, firstMissingRef };
}
