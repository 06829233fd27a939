import pictures from '../../assets/examples/pictures.json';
import {addDays, toDay} from '../utils/dates';

const TRAM_ARTICLE_URL = 'https://en.wikipedia.org/wiki/Trams_in_Lisbon';
const WAVELENGTH_CODE =
  'const speed = 343;\nconst frequency = 440;\nconst wavelength = speed / frequency;';

/** Returns `buildBlock(type, key, content?)`, which takes its text from `examples.<name>.<key>`. */
const createBlockBuilder = (t, name) => (type, key, content) => ({
  type,
  content: {text: t(`examples.${name}.${key}`), ...content},
});

const describeExample = (t, name) => ({
  title: t(`examples.${name}.title`),
  tags: [t(`examples.${name}.tag`)],
});

function buildWelcomeDraft({t, ids, now}) {
  const buildBlock = createBlockBuilder(t, 'welcome');
  const buildLink = name => ({
    type: 'docLink',
    content: {targetId: ids[name], text: t(`examples.${name}.title`)},
  });
  return {
    ...describeExample(t, 'welcome'),
    id: ids.welcome,
    isFavorite: true,
    favoriteSortKey: 'a0',
    blocks: [
      buildBlock('paragraph', 'intro'),
      buildBlock('heading', 'tryHeading', {level: 1}),
      buildBlock('checklist', 'tryOpen', {checked: true, completedAt: now}),
      buildBlock('checklist', 'tryCheck'),
      buildBlock('checklist', 'trySlash'),
      buildBlock('checklist', 'tryPresent'),
      buildBlock('heading', 'writeHeading', {level: 1}),
      buildBlock('bullet', 'writeStyles'),
      buildBlock('bullet', 'writeShortcuts'),
      buildBlock('bullet', 'writeHeadingShortcut', {indent: 1}),
      buildBlock('bullet', 'writeListShortcut', {indent: 1}),
      buildBlock('bullet', 'writeDocumentLink'),
      buildBlock('heading', 'findHeading', {level: 1}),
      buildBlock('paragraph', 'findLinks'),
      buildBlock('paragraph', 'findDays'),
      buildBlock('heading', 'moreHeading', {level: 1}),
      buildLink('trip'),
      buildLink('lecture'),
      buildBlock('quote', 'removeExamples'),
    ],
  };
}

function buildTripDraft({t, ids, now}) {
  const buildBlock = createBlockBuilder(t, 'trip');
  const {width, height} = pictures.photo;
  const fileName = `${t('examples.trip.fileName')}.txt`;
  return {
    ...describeExample(t, 'trip'),
    id: ids.trip,
    isFavorite: true,
    favoriteSortKey: 'a1',
    dayDate: addDays(toDay(now), 7),
    blocks: [
      buildBlock('paragraph', 'intro'),
      {
        ...buildBlock('image', 'imageCaption', {width, height}),
        file: {
          fileName: 'lisbon.png',
          mime: 'image/png',
          base64: pictures.photo.png,
        },
      },
      buildBlock('heading', 'packHeading', {level: 1}),
      buildBlock('checklist', 'packPassport', {
        checked: true,
        completedAt: now,
      }),
      buildBlock('checklist', 'packShoes'),
      buildBlock('checklist', 'packSunCream'),
      buildBlock('quote', 'packHint'),
      buildBlock('heading', 'planHeading', {level: 1}),
      buildBlock('numbered', 'planViewpoint'),
      buildBlock('numbered', 'planTram'),
      buildBlock('numbered', 'planFerry'),
      buildBlock('task', 'task', {dueDay: addDays(toDay(now), 2)}),
      buildBlock('quote', 'taskHint'),
      buildBlock('heading', 'keepHeading', {level: 1}),
      buildBlock('webCard', 'cardLabel', {url: TRAM_ARTICLE_URL, kind: 'page'}),
      {
        type: 'file',
        content: {text: fileName},
        // The byte order mark tells a system viewer that the text is UTF-8.
        file: {
          fileName,
          mime: 'text/plain',
          text: `\ufeff${t('examples.trip.fileText')}\n`,
        },
      },
      buildBlock('quote', 'cardHint'),
    ],
  };
}

function buildLectureDraft({t, ids}) {
  const buildBlock = createBlockBuilder(t, 'lecture');
  const {png, ...drawing} = pictures.drawing;
  return {
    ...describeExample(t, 'lecture'),
    id: ids.lecture,
    blocks: [
      buildBlock('quote', 'quote'),
      buildBlock('heading', 'shapeHeading', {level: 1}),
      {
        type: 'drawing',
        content: drawing,
        file: {fileName: 'drawing.png', mime: 'image/png', base64: png},
      },
      buildBlock('dash', 'amplitude'),
      buildBlock('dash', 'wavelength'),
      buildBlock('dash', 'frequency'),
      buildBlock('paragraph', 'drawingHint'),
      buildBlock('heading', 'speedHeading', {level: 1}),
      {type: 'formula', content: {text: 'v = f \\lambda'}},
      buildBlock('paragraph', 'formulaHint'),
      buildBlock('heading', 'exampleHeading', {level: 2}),
      buildBlock('paragraph', 'example'),
      {
        type: 'formula',
        content: {
          text: '\\lambda = \\frac{343}{440} \\approx 0.78\\,\\mathrm{m}',
        },
      },
      buildBlock('heading', 'codeHeading', {level: 3}),
      {type: 'code', content: {text: WAVELENGTH_CODE, language: 'js'}},
    ],
  };
}

/**
 * Returns the drafts of the three examples for createDocuments. A block that
 * needs an attachment has a `file` ({fileName, mime, base64 or text}) and no `attachmentId` yet.
 */
export function buildExampleDrafts({t, createId, now}) {
  const ids = {welcome: createId(), trip: createId(), lecture: createId()};
  // Descending times keep this order in the lists that sort by date.
  return [buildWelcomeDraft, buildTripDraft, buildLectureDraft].map(
    (buildDraft, index) => ({
      ...buildDraft({t, ids, now}),
      isExample: true,
      version: 0,
      updatedAt: now - index,
    }),
  );
}
