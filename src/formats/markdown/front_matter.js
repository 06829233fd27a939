import {dump, FAILSAFE_SCHEMA, load} from 'js-yaml';
import moment from 'moment';

const MAX_FRONT_MATTER_LENGTH = 65536;
const FRONT_MATTER_PATTERN =
  /^---[ \t]*\n([^]*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const KEY_PATTERN = /^([^\s#:-][^\n:]*):(?:\s|$)/;
// Text without YAML syntax or padding, which needs no parser.
const PLAIN_VALUE_PATTERN = /^[^\s"'[{|>!&*].*\S$/;
// Notesnook writes the day first, which `new Date` would read as the month.
const NOTESNOOK_FORMATS = ['DD-MM-YYYY hh:mm A', 'DD-MM-YYYY HH:mm'];

/** Returns `value` if it is a calendar day written as YYYY-MM-DD, else null. */
export function parseDay(value) {
  const isDay =
    /^\d{4}-\d\d-\d\d$/.test(value) &&
    moment(value, 'YYYY-MM-DD', 'en', true).isValid();
  return isDay ? value : null;
}

/** Returns epoch milliseconds or null. A time without an offset is local. */
export function parseTime(value, formats = []) {
  const time =
    typeof value === 'string' &&
    moment(value, [moment.ISO_8601, ...formats], 'en', true);
  return time && time.isValid() ? time.valueOf() : null;
}

function parseTags(value) {
  const names =
    typeof value === 'string' ? value.split(/[,，]|\s(?=#)/) : (value ?? []);
  return Array.isArray(names) && names.every(name => typeof name === 'string')
    ? names.map(name => name.trim().replace(/^#/, '')).filter(Boolean)
    : null;
}

const parseTitle = value => (typeof value === 'string' ? value : null);
const parseNotesnookTime = value => parseTime(value, NOTESNOOK_FORMATS);

const FIELD_READERS = new Map([
  ['title', ['title', parseTitle]],
  ['tags', ['tags', parseTags]],
  ['day', ['dayDate', parseDay]],
  ['created', ['createdAt', parseTime]],
  ['updated', ['updatedAt', parseTime]],
  ['modified', ['updatedAt', parseTime]],
  ['created_at', ['createdAt', parseNotesnookTime]],
  ['updated_at', ['updatedAt', parseNotesnookTime]],
]);

function loadValue(entry) {
  const untrimmedValue = entry.replace(KEY_PATTERN, '');
  const rawValue = untrimmedValue.trim();
  const isOneLine = !entry.trimEnd().includes('\n');
  // Exporters leave "#" unquoted, where YAML would drop the rest as a comment.
  const hasUnquotedHash = /^(?!["'[])[^#]*#/.test(rawValue);
  if (
    isOneLine &&
    (hasUnquotedHash || PLAIN_VALUE_PATTERN.test(untrimmedValue))
  ) {
    return rawValue;
  }
  try {
    // Every scalar stays a string, so that `title: 007` and `tags: [no]` survive.
    const yaml = entry.replace(/^( *- )#/gm, '$1');
    return Object.values(load(yaml, {schema: FAILSAFE_SCHEMA}))[0];
  } catch {
    // As with `title: [draft] Plan`.
    return isOneLine ? rawValue : {};
  }
}

/** Stores the value of `entry` in `fields`, or returns false. */
function readEntry(entry, fields) {
  const key = KEY_PATTERN.exec(entry)?.[1].toLowerCase();
  const [field, parseValue] = FIELD_READERS.get(key) ?? [];
  const value =
    field && !(field in fields) ? parseValue(loadValue(entry)) : null;
  if (value !== null) {
    fields[field] = value;
  }
  return value !== null;
}

/**
 * Splits `markdown` (with LF line endings) into {fields, unreadText, body}.
 * `unreadText` holds the front matter entries that map to no document field.
 */
export function parseFrontMatter(markdown) {
  const match =
    markdown.startsWith('---') &&
    FRONT_MATTER_PATTERN.exec(markdown.slice(0, MAX_FRONT_MATTER_LENGTH));
  const entries = match ? (match[1] ?? '').trim().split(/\n(?=[^\s#-])/) : [];
  // Text between two thematic breaks is not front matter.
  if (
    !match ||
    !entries.every(
      entry => KEY_PATTERN.test(entry) || /^(?:#[^\n]*)?$/.test(entry),
    )
  ) {
    return {fields: {}, unreadText: '', body: markdown};
  }
  const fields = {};
  const unreadText = entries
    .filter(entry => !readEntry(entry, fields))
    .join('\n');
  return {fields, unreadText, body: markdown.slice(match[0].length)};
}

export function serializeFrontMatter({
  title,
  tags,
  dayDate,
  createdAt,
  updatedAt,
}) {
  const formatTime = time =>
    Number.isFinite(time) ? new Date(time) : undefined;
  const entries = {
    title: title ?? '',
    tags: tags?.length > 0 ? tags : undefined,
    day: dayDate ?? undefined,
    created: formatTime(createdAt),
    updated: formatTime(updatedAt),
  };
  return `---\n${dump(entries, {lineWidth: -1})}---`;
}
