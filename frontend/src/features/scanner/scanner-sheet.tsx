import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@/src/components/sheet';
import type { JudgeScan } from './scan';
import { Scanner } from './scanner';

interface ScannerSheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  onScan: JudgeScan;
  message?: ReactNode;
}

/** The scanner for a picker. It closes itself after a right scan. */
export function ScannerSheet({ visible, title, onClose, onScan, message }: ScannerSheetProps): ReactElement {
  const judge: JudgeScan = async (scan) => {
    const verdict = await onScan(scan);
    if (verdict === 'right') onClose();
    return verdict;
  };

  return (
    <Sheet open={visible} onClose={onClose} title={title}>
      <Scanner onScan={judge} message={message} />
    </Sheet>
  );
}
