import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { collectKeys, type KeyBurst, type KeyCollector } from './keystrokes';

export interface KeyboardWedgeProps {
  onBurst(burst: KeyBurst): void;
}

/** Hears a barcode or RFID reader that acts as a keyboard. A phone gives keys only to a focused field. */
export function KeyboardWedge({ onBurst }: KeyboardWedgeProps): ReactElement | null {
  const input = useRef<TextInput>(null);
  const collector = useRef<KeyCollector>(undefined);
  // The field is neither controlled nor cleared: writing to it while keys arrive garbles them.
  const heardLength = useRef(0);

  const report = useEffectEvent(onBurst);
  useEffect(() => {
    collector.current = collectKeys((burst) => report(burst));
    return collector.current.stop;
  }, []);

  function hear(text: string): void {
    collector.current?.add(text.slice(heardLength.current), Date.now());
    heardLength.current = text.length;
  }

  // A reader's Tab moves the focus away. It is taken back unless another field wanted it.
  function regainFocus(): void {
    requestAnimationFrame(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    });
  }

  return (
    <TextInput
      ref={input}
      testID="scanner-reader"
      style={styles.hidden}
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      aria-hidden
      submitBehavior="submit"
      onChangeText={hear}
      onSubmitEditing={() => collector.current?.add('\n', Date.now())}
      onBlur={regainFocus}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
