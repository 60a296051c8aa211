import axios from 'axios';
import type { ReactNode } from 'react';
import type { PdfMaker, PdfViewerProps } from '../../../mobile/src/device';

export const pdfMaker: PdfMaker = {
  async createPdf(html, fileName) {
    const response = await axios.post<Blob>('/control/pdf', { html }, { responseType: 'blob' });
    return { uri: URL.createObjectURL(response.data), fileName };
  },
};

export function PdfViewer({ uri }: PdfViewerProps): ReactNode {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}
