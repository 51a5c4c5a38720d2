import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Columns } from '@/src/components/columns';
import { KeyboardWedge } from '@/src/device/keyboard-wedge';
import type { KeyBurst } from '@/src/device/keystrokes';
import { sizes, spacing } from '@/src/theme/tokens';
import { CodeEntry } from './code-entry';
import { NfcNotice } from './nfc-notice';
import { toScan, type JudgeScan } from './scan';
import { useNfc } from './use-nfc';
import { useVerdict } from './use-verdict';
import { RestingViewfinder, Viewfinder } from './viewfinder';

export interface ScannerHandle {
  /** Back to the camera, which will read the last code again. */
  retry(): void;
}

export interface ScannerProps {
  onScan: JudgeScan;
  /** Shown under the camera or the typed code: what was wrong with the last scan. */
  message?: ReactNode;
  footer?: ReactNode;
  paused?: boolean;
  ref?: Ref<ScannerHandle>;
}

/** Reads a tag by camera, NFC, a keyboard-wedge reader or typing. It starts afresh each time its screen is shown. */
export function Scanner(props: ScannerProps): ReactElement {
  return useIsFocused() ? <FocusedScanner {...props} /> : <RestingViewfinder />;
}

function FocusedScanner({ onScan, message, footer, paused = false, ref }: ScannerProps): ReactElement {
  const { t } = useTranslation('scanner');
  const { verdict, submit, reset } = useVerdict(onScan);
  const nfc = useNfc((values) => void submit(toScan(values, 'nfc')));
  const [entryText, setEntryText] = useState<string>();
  const typing = entryText !== undefined;

  const enterCode = (): void => setEntryText((text) => text ?? '');
  function retry(): void {
    reset();
    setEntryText(undefined);
  }
  useImperativeHandle(ref, () => ({ retry }));

  function hearKeys({ text, fromReader }: KeyBurst): void {
    if (fromReader || text.includes('\n'))
      void submit(toScan(text.split('\n'), fromReader ? 'reader' : 'typed'));
    else setEntryText(text);
  }

  // Some Android phones hear no NFC while their camera is on.
  const cameraRests = paused || nfc.state === 'reading';
  const viewfinder = cameraRests ? (
    <RestingViewfinder />
  ) : (
    <Viewfinder verdict={verdict} onBarcode={(readings) => void submit(toScan(readings, 'camera'))} />
  );

  return (
    <Box style={styles.column}>
      {typing ? <CodeEntry initialText={entryText} onScan={(scan) => void submit(scan)} /> : viewfinder}
      {!typing && !paused && <KeyboardWedge onBurst={hearKeys} />}
      {message}
      <NfcNotice state={nfc.state} />
      <Columns>
        {nfc.state === 'reading' ? (
          <Button
            variant="outline"
            icon="close"
            label={t('nfc.stop')}
            onPress={nfc.cancel}
            style={styles.way}
          />
        ) : (
          nfc.state !== 'absent' && (
            <Button
              variant="outline"
              icon="radio-outline"
              label={t('nfc.start')}
              onPress={nfc.start}
              style={styles.way}
            />
          )
        )}
        {typing ? (
          <Button variant="outline" icon="scan" label={t('useCamera')} onPress={retry} style={styles.way} />
        ) : (
          <Button
            variant="outline"
            icon="keypad"
            label={t('enterCode')}
            onPress={enterCode}
            style={styles.way}
          />
        )}
      </Columns>
      {footer}
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  way: { minHeight: sizes.primary },
});
