import { limits } from '@millwright/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/src/components/button';
import { TextField } from '@/src/components/text-field';
import { isReaderPace } from '@/src/device/keystrokes';
import { toScan, type Scan } from './scan';

interface CodeEntryProps {
  /** What was typed on a keyboard before the field opened. */
  initialText: string;
  onScan(scan: Scan): void;
}

export function CodeEntry({ initialText, onScan }: CodeEntryProps): ReactElement {
  const { t } = useTranslation('scanner');
  const input = useRef<TextInput>(null);
  // Uncontrolled, because a reader types faster than React can write the text back.
  const entry = useRef({ text: initialText, keyTimes: [] as number[] });
  const [isEmpty, setIsEmpty] = useState(false);

  function hear(text: string): void {
    entry.current = {
      text,
      keyTimes: text.length > 1 ? [...entry.current.keyTimes, Date.now()] : [Date.now()],
    };
    setIsEmpty(false);
  }

  function submit(): void {
    const { text, keyTimes } = entry.current;
    if (text.trim() === '') return setIsEmpty(true);

    // Pasted text is fast too, but arrives in one piece. The approver must see it as typed.
    const elapsedMs = (keyTimes.at(-1) ?? 0) - (keyTimes[0] ?? 0);
    const fromReader = keyTimes.length === text.length && isReaderPace(text.length, elapsedMs);
    if (fromReader) {
      input.current?.clear();
      entry.current = { text: '', keyTimes: [] };
    }
    onScan(toScan([text], fromReader ? 'reader' : 'typed'));
  }

  return (
    <>
      <TextField
        ref={input}
        kind="code"
        label={t('code')}
        hint={t('codeHint')}
        error={isEmpty ? t('codeMissing') : undefined}
        defaultValue={initialText}
        maxLength={limits.shortText}
        autoFocus
        enterKeyHint="go"
        blurOnSubmit={false}
        onChangeText={hear}
        onSubmitEditing={submit}
      />
      <Button label={t('submit')} onPress={submit} />
    </>
  );
}
