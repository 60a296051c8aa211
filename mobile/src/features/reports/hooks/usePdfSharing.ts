import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import type { PdfFile, ShareRequest } from '../../../device';
import { showToast } from '../../../feedback';
import type { PrintableDocument } from '../documents/createDocument';

interface ShareOptions {
  target?: ShareRequest['target'];
  /** Runs once the PDF exists. The PDF is shared only if it resolves to true. */
  authorizeSharing?(): Promise<boolean>;
}

/** The function prints a document to PDF and hands it to another app. */
export function usePdfSharing(): (
  printable: PrintableDocument,
  options?: ShareOptions,
) => Promise<void> {
  const { t } = useTranslation();
  const { pdfMaker, sharing } = useDevice();

  return async ({ html, fileName, title }, { target = 'sheet', authorizeSharing } = {}) => {
    let file: PdfFile;
    try {
      file = await pdfMaker.createPdf(html, fileName);
    } catch {
      showToast(t('reports.pdfFailed'), 'error');
      return;
    }
    if (authorizeSharing && !(await authorizeSharing())) return;
    await sharing.sharePdf({ file, target, subject: title, message: t('reports.shareMessage') });
  };
}
