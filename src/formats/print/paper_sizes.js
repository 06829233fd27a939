const PAPER_SIZES = {
  a4: {name: 'a4', width: 595, height: 842, margin: 57},
  letter: {name: 'letter', width: 612, height: 792, margin: 61},
};
// The regions whose default paper is US Letter in the Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns {name, width, height, margin}, in points. */
export const getPaperSize = regionCode =>
  LETTER_REGIONS.includes(regionCode) ? PAPER_SIZES.letter : PAPER_SIZES.a4;
