// Writes test/fixtures/<name>/: a database, its attachments and a backup made by
// this version, and the records that both must yield. Add a new name with each
// release that changes stored data, and never regenerate that of a released one.
require('../bench/load_app');
const path = require('node:path');
const {writeFixture} = require('../test/support/fixture_writer');

const [name] = process.argv.slice(2);
if (!/^\w[\w.-]*$/.test(name ?? '')) {
  throw new Error('Usage: node scripts/generate_fixtures.js <name>');
}
writeFixture(path.join(__dirname, '../test/fixtures', name));
