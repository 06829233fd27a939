import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {applyTimeout} from '../utils/scheduling';
import {files} from './files';

// iOS never settles a conversion whose page failed to load.
export const PDF_TIMEOUT_MS = 60000;

const convertHtml = ({html, width, height, margin}) =>
  applyTimeout(
    generatePDF({
      html,
      width,
      height,
      padding: margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
    PDF_TIMEOUT_MS,
    () => new Error(`generatePDF exceeded the timeout of ${PDF_TIMEOUT_MS} ms`),
  );

export function createPdfPrinter() {
  let queueTail = Promise.resolve();
  return {
    /** iOS applies `margin` itself. On Android the HTML needs an @page margin. */
    hasNativeMargins: Platform.OS === 'ios',

    /** Prints `html` into the file at `target`. Sizes are in points. */
    createPdf({target, ...options}) {
      // A second native call would take over the promise of the first.
      const result = queueTail
        .then(() => convertHtml(options))
        .then(({filePath}) => files.moveFile(filePath, target));
      queueTail = result.catch(() => {});
      return result;
    },
  };
}
