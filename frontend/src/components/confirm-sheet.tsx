import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
          <Button variant="text" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
