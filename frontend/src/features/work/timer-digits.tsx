import type { Instant } from '@millwright/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextVariant } from '@/src/components/text';
import type { Tone } from '@/src/theme/tokens';
import { everySecond, secondMs } from './every-second';

interface TimerDigitsProps {
  /** Left out, the digits stand still at `baseMs`. */
  startAt?: Instant;
  /** Time that was logged before this run began. */
  baseMs?: number;
  variant?: TextVariant;
  tone?: Tone;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function clockFace(ms: number): string {
  const seconds = Math.floor(ms / secondMs);
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** Keeps the ticking to itself, so that a running timer redraws nothing but these digits. */
export function TimerDigits({
  startAt,
  baseMs = 0,
  variant = 'strong',
  tone = 'green',
}: TimerDigitsProps): ReactElement {
  const [now, setNow] = useState(Date.now);
  const startMs = startAt === undefined ? undefined : Date.parse(startAt);

  useFocusEffect(useCallback(() => (startMs === undefined ? undefined : everySecond(setNow)), [startMs]));

  return (
    <Text variant={variant} tone={tone} style={styles.digits}>
      {clockFace(baseMs + Math.max(0, now - (startMs ?? now)))}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
