import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/components/toast';
import { sharePdf } from '@/src/device/pdf';
import { renderPdfPage, type PdfPage } from './pdf-page';

interface PdfSharing {
  share: (build: () => PdfPage | Promise<PdfPage>) => Promise<void>;
  busy: boolean;
}

export function useSharePdf(): PdfSharing {
  const { t } = useTranslation('histories');
  const [busy, setBusy] = useState(false);

  const share: PdfSharing['share'] = async (build) => {
    setBusy(true);
    try {
      const page = await build();
      await sharePdf({ html: renderPdfPage(page), title: page.fileTitle });
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      showToast({ message: t('pdf.failed', { cause }), tone: 'red' });
    } finally {
      setBusy(false);
    }
  };
  return { share, busy };
}
