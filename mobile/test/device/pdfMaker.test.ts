import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generatePDF } from 'react-native-html-to-pdf';
import { pdfMaker } from '../../src/device/native/pdfMaker';
import { reactNativeFs, SANDBOX_DIRECTORY } from '../support/fileSystemDouble';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

let isConverting = false;

// Android's converter: one conversion at a time, into a file with a random name.
jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
  if (isConverting) throw new Error('Another PDF conversion is currently in progress');
  isConverting = true;
  const filePath = `${SANDBOX_DIRECTORY}/PDF_${crypto.randomUUID()}.pdf`;
  await fs.promises.writeFile(filePath, html);
  isConverting = false;
  return { filePath };
});

afterEach(() => jest.useRealTimers());

test('renders white A4 pages', async () => {
  await pdfMaker.createPdf('<p>Plan</p>', 'plan.pdf');
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
  );
});

test('stores the PDF in the cache under the requested name, without path separators', async () => {
  const filePath = fileURLToPath((await pdfMaker.createPdf('<p>Plan</p>', 'Cádiz 8/1 #2.pdf')).uri);
  expect(filePath).toContain(reactNativeFs.CachesDirectoryPath);
  expect(fs.readdirSync(path.dirname(filePath))).toEqual(['Cádiz 8-1 #2.pdf']);
});

test('gives concurrent requests with the same name their own files', async () => {
  const pdfs = await Promise.all(
    ['first', 'second'].map(html => pdfMaker.createPdf(html, 'plan.pdf')),
  );
  expect(pdfs.map(pdf => fs.readFileSync(fileURLToPath(pdf.uri), 'utf8'))).toEqual([
    'first',
    'second',
  ]);
});

test('recovers from a conversion that never settles', async () => {
  jest.useFakeTimers();
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => undefined));
  const rejection = expect(pdfMaker.createPdf('first', 'plan.pdf')).rejects.toThrow('timed out');
  await jest.runAllTimersAsync();
  await rejection;
  expect(await pdfMaker.createPdf('second', 'plan.pdf')).toMatchObject({ fileName: 'plan.pdf' });
});
