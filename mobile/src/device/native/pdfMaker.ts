import { CachesDirectoryPath, moveFile } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PDFResult } from 'react-native-html-to-pdf';
import { colors } from '../../theme/tokens';
import type { PdfMaker } from '../types';
import { TemporaryDirectories, toFileUri } from './fileSystem';

const CONVERSION_TIMEOUT_MS = 45_000;
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

/** In points. `padding` is the page margin on iOS; Android takes it from CSS `@page`. */
const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 36,
  bgColor: colors.surface,
  shouldPrintBackgrounds: true,
};

/** On Android, react-native-share can grant other apps access only to files in the cache. */
const outputDirectories = new TemporaryDirectories(`${CachesDirectoryPath}/pdf`);
/** Android rejects a concurrent conversion, and iOS drops the promise of the earlier one. */
const converterMutex = new Mutex();

/** iOS never settles a failed conversion, which would hold the mutex forever. */
function convertWithTimeout(html: string): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF conversion timed out after ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    void generatePDF({ html, ...A4_PAGE_OPTIONS })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const pdfMaker: PdfMaker = {
  async createPdf(html, requestedFileName) {
    const { filePath } = await converterMutex.runExclusive(() => convertWithTimeout(html));
    // Recipients see the name on disk, and the library's has random digits on Android.
    const fileName = requestedFileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
    const outputPath = `${await outputDirectories.createDirectory()}/${fileName}`;
    await moveFile(filePath, outputPath);
    return { uri: toFileUri(outputPath), fileName };
  },
};
