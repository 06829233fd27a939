import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {files} from '../../src/platform/files';
import {createPdfPrinter, PDF_TIMEOUT_MS} from '../../src/platform/pdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('../../src/platform/files', () => ({files: {moveFile: jest.fn()}}));
jest.useFakeTimers();

const JOB = {
  html: '<p>a</p>',
  width: 595,
  height: 842,
  margin: 57,
  target: '/cache/A.pdf',
};

beforeEach(() => {
  jest.resetAllMocks();
  generatePDF.mockResolvedValue({filePath: '/tmp/PDF_123.pdf'});
});

test('prints on white pages of the given size', async () => {
  await createPdfPrinter().createPdf(JOB);
  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    html: JOB.html,
    width: 595,
    height: 842,
    padding: 57,
    bgColor: '#FFFFFF',
  });
});

test('moves the generated file to the target', async () => {
  await createPdfPrinter().createPdf(JOB);
  expect(files.moveFile).toHaveBeenCalledWith('/tmp/PDF_123.pdf', JOB.target);
});

test('only iOS applies the margin natively', () => {
  expect(createPdfPrinter().hasNativeMargins).toBe(Platform.OS === 'ios');
});

test('a second job starts only after the first has timed out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const printer = createPdfPrinter();
  const firstError = printer.createPdf(JOB).catch(error => error);
  const secondJob = printer.createPdf(JOB);

  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS - 1);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  await secondJob;
  expect((await firstError).message).toMatch('timeout');
  expect(generatePDF).toHaveBeenCalledTimes(2);
});
