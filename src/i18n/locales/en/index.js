import common from './common.json';
import shell from './shell.json';
import editor from './editor.json';
import blocks from './blocks.json';
import library from './library.json';
import calendar from './calendar.json';
import importer from './importer.json';
import exporter from './exporter.json';
import backup from './backup.json';
import billing from './billing.json';
import sync from './sync.json';
import examples from './examples.json';

export default {
  common,
  ...shell,
  editor,
  blocks,
  library,
  calendar,
  importer,
  exporter,
  backup,
  billing,
  sync,
  examples,
};
