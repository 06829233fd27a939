import fs from 'node:fs';

/** Writes the HTML itself to `target`. `printJobs` lists the options of each call. */
export function createFakePdf() {
  const printJobs = [];
  return {
    hasNativeMargins: false,
    printJobs,
    async createPdf(options) {
      printJobs.push(options);
      fs.writeFileSync(options.target, options.html);
    },
  };
}
