// Writes assets/examples/pictures.json: the PNGs of the example documents, and
// the strokes of their drawing. Run it after changing lisbon.svg or STROKES.
const fs = require('node:fs');
const path = require('node:path');
const {launchChromium} = require('./chromium');

const DIRECTORY = path.join(__dirname, '../assets/examples');
const PHOTO_SIZE = {width: 1200, height: 660};
const DRAWING_SIZE = {width: 340, height: 220};
const DRAWING_PIXEL_RATIO = 3;

/** Samples `getPoint(ratio)` for ratios from 0 to 1, with the slight wobble of a hand. */
function sampleStroke(color, sampleCount, getPoint) {
  const points = Array.from({length: sampleCount}, (value, index) => {
    const [x, y] = getPoint(index / (sampleCount - 1));
    return [x + Math.sin(y / 31), y + Math.sin(x / 37)];
  });
  return {
    color,
    width: 3,
    points: points.flat().map(value => Math.round(value * 10) / 10),
  };
}

const sampleLine = (color, [startX, startY], [endX, endY]) =>
  sampleStroke(color, 10, ratio => [
    startX + (endX - startX) * ratio,
    startY + (endY - startY) * ratio,
  ]);

const STROKES = [
  sampleLine('#1D2530', [32, 30], [31, 198]),
  sampleLine('#1D2530', [20, 126], [320, 125]),
  sampleStroke('#1A63C4', 90, ratio => [
    32 + 276 * ratio,
    126 - 62 * Math.sin(ratio * 3.3 * Math.PI),
  ]),
  sampleStroke('#B8470A', 24, ratio => [
    76 + 164 * ratio,
    46 - 20 * Math.sin(ratio * Math.PI),
  ]),
  sampleLine('#B8470A', [229, 31], [240, 46]),
  sampleLine('#B8470A', [221, 50], [240, 46]),
];

function buildDrawingSvg() {
  const {width, height} = DRAWING_SIZE;
  const lines = STROKES.map(
    stroke =>
      `<polyline points="${stroke.points.join(' ')}" stroke="${stroke.color}" stroke-width="${stroke.width}"/>`,
  );
  return `<svg width="${width * DRAWING_PIXEL_RATIO}" height="${height * DRAWING_PIXEL_RATIO}"
    viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${lines.join('')}</svg>`;
}

async function renderPng(page, svg) {
  await page.setContent(svg);
  return (await page.locator('svg').screenshot()).toString('base64');
}

async function generatePictures() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const photoSvg = fs.readFileSync(
      path.join(DIRECTORY, 'lisbon.svg'),
      'utf8',
    );
    const pictures = {
      photo: {...PHOTO_SIZE, png: await renderPng(page, photoSvg)},
      drawing: {
        ...DRAWING_SIZE,
        strokes: STROKES,
        png: await renderPng(page, buildDrawingSvg()),
      },
    };
    fs.writeFileSync(
      path.join(DIRECTORY, 'pictures.json'),
      JSON.stringify(pictures),
    );
  } finally {
    await browser.close();
  }
}

generatePictures();
