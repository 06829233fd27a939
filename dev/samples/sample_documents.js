const createTextBlock = (type, text, fields) => ({
  type,
  content: {text, ...fields},
});
const createParagraph = text => createTextBlock('paragraph', text);
const createHeading = text => createTextBlock('heading', text, {level: 1});
const createList = (type, texts) =>
  texts.map(text => createTextBlock(type, text));
const createChecklist = (doneTexts, openTexts) => [
  ...doneTexts.map(text => createTextBlock('checklist', text, {checked: true})),
  ...createList('checklist', openTexts),
];

/** Each entry is [name, parent name]. */
export const SAMPLE_FOLDERS = [
  ['Personal', null],
  ['Trips', 'Personal'],
  ['Recipes', 'Personal'],
  ['University', null],
  ['Physics', 'University'],
];

const UNIVERSITY_NOTES = [
  [
    'Waves, lecture 6',
    'Physics',
    'Reflection at a fixed end inverts the pulse',
  ],
  [
    'Waves, lecture 10',
    'Physics',
    'Beats are the difference of two frequencies',
  ],
  ['Lab: pendulum', 'Physics', 'Twenty swings per trial, five lengths'],
  [
    'Optics summary',
    'Physics',
    'Thin lenses, sign conventions and ray diagrams',
  ],
  ['Essay outline', 'University', 'Why cities grew along rivers'],
  ['Exam dates', 'University', 'Physics on the 14th, statistics on the 21st'],
  [
    'Żółta łódka',
    'University',
    'Polish reading practice: a yellow boat on the lake',
  ],
  ['日本語の単語', 'University', '東京の地図を買いました'],
];

/**
 * Returns the sample documents. `ageHours` sets their dates, `folder` names an
 * entry of SAMPLE_FOLDERS, and `dayOffset` places a document relative to today.
 */
export const buildSampleDocuments = ({imageId, fileId, restaurantsId}) => [
  {
    title: 'Lisbon weekend',
    folder: 'Trips',
    tags: ['travel'],
    isFavorite: true,
    ageHours: 0.2,
    dayOffset: 0,
    blocks: [
      createParagraph(
        'Start at the viewpoint, take **tram 28**. Tickets are on example.org',
      ),
      createTextBlock('image', '', {
        attachmentId: imageId,
        width: 1200,
        height: 420,
      }),
      createTextBlock('webCard', 'Trip budget', {
        url: 'https://docs.google.com/spreadsheets/d/sample/edit',
        kind: 'sheet',
      }),
      createTextBlock('task', 'Book the river ferry'),
      createTextBlock('docLink', 'Restaurants to try', {
        targetId: restaurantsId,
      }),
      createTextBlock('formula', '\\text{each} = \\frac{420 + 96}{3}'),
      createTextBlock('file', 'Boarding pass.txt', {attachmentId: fileId}),
      createHeading('To pack'),
      ...createChecklist(['Passport'], ['Walking shoes', 'Sun cream']),
      createHeading('Sunday'),
      createParagraph(
        'Sleep in, then breakfast at the café below the castle, before the queues start.',
      ),
    ],
  },
  {
    title: 'Groceries',
    tags: ['home', 'weekly'],
    ageHours: 1,
    blocks: createChecklist(
      ['Oat milk', 'Lemons', 'Basil'],
      ['Rye bread', 'Coffee beans', 'Olive oil', 'Tomatoes', 'Dark chocolate'],
    ),
  },
  {
    title: 'Reading list',
    folder: 'Personal',
    isFavorite: true,
    ageHours: 120,
    blocks: createList('bullet', [
      'A history of paper, example.org/paper',
      'How trams climb hills, example.net/trams',
      '[Sourdough in one day](https://example.com/sourdough)',
      'Notes on note-taking, example.org/notes',
    ]),
  },
  {
    title: 'Spring garden',
    folder: 'Personal',
    tags: ['home'],
    isFavorite: true,
    ageHours: 170,
    dayOffset: 6,
    blocks: createChecklist(
      ['Order seeds', 'Turn the compost'],
      ['Prune the roses', 'Sow peas', 'Fix the gate', 'Plant basil'],
    ),
  },
  {
    title: 'Waves, lecture 7',
    folder: 'Physics',
    tags: ['study'],
    isFavorite: true,
    ageHours: 50,
    dayOffset: -2,
    blocks: [
      createParagraph('Energy is carried, not matter'),
      createTextBlock('formula', 'v = f \\lambda'),
      createParagraph(
        'See en.wikipedia.org/wiki/Standing_wave. Study group meets in the cafeteria at 4.',
      ),
    ],
  },
  {
    title: 'Kitchen ideas',
    tags: ['home'],
    ageHours: 74,
    blocks: [
      createParagraph('Open shelves and pale oak'),
      ...createList('dash', [
        '[Oak shelf plans](https://example.net/shelves)',
        'Brass hooks',
      ]),
    ],
  },
  {
    id: restaurantsId,
    title: 'Restaurants to try',
    folder: 'Trips',
    tags: ['travel', 'food'],
    ageHours: 96,
    blocks: createList('bullet', [
      'Grilled sardines in Alfama',
      'Custard tarts in Belém',
    ]),
  },
  {
    title: 'Café shortlist',
    folder: 'Personal',
    ageHours: 240,
    blocks: [createParagraph('Quiet in the morning, sockets by the window')],
  },
  {
    title:
      'Lemon and basil pasta for a crowd, with everything that can be made ahead',
    folder: 'Recipes',
    tags: ['food', 'weekly', 'home'],
    ageHours: 300,
    blocks: createList('numbered', [
      'Zest two lemons',
      'Boil the pasta',
      'Toss with basil',
    ]),
  },
  ...UNIVERSITY_NOTES.map(([title, folder, text], index) => ({
    title,
    folder,
    tags: index < 4 ? ['study'] : [],
    ageHours: 400 + index * 900,
    blocks: [createParagraph(text)],
  })),
  {
    title: 'Old packing list',
    folder: 'Trips',
    ageHours: 500,
    deletedHoursAgo: 48,
    blocks: createChecklist(['Tent'], ['Stove', 'Map']),
  },
  {
    title: 'Flat viewing notes',
    ageHours: 900,
    deletedHoursAgo: 27 * 24,
    blocks: [createParagraph('Bright kitchen, loud street')],
  },
];
