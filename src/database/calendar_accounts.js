// An account's status is connected, denied (no device permission) or expired.
import {insertRows} from './sql';

const TOPIC = 'calendar';

/** Returns every account with its `calendars`. */
export async function listCalendarAccounts(reader) {
  const accounts = await reader.getAll(
    'SELECT provider, displayName, status FROM calendarAccounts ORDER BY provider',
  );
  const calendars = await reader.getAll(
    'SELECT * FROM calendars ORDER BY isPrimary DESC, isWritable DESC, title COLLATE NOCASE',
  );
  return accounts.map(account => ({
    ...account,
    calendars: calendars
      .filter(calendar => calendar.provider === account.provider)
      .map(calendar => ({
        ...calendar,
        isWritable: calendar.isWritable === 1,
        isPrimary: calendar.isPrimary === 1,
        isVisible: calendar.isVisible === 1,
      })),
  }));
}

export async function saveCalendarAccount(
  transaction,
  {provider, displayName, status},
) {
  await transaction.run(
    'INSERT OR REPLACE INTO calendarAccounts (provider, displayName, status) VALUES (?, ?, ?)',
    [provider, displayName, status],
  );
  if (status === 'denied') {
    await transaction.run('DELETE FROM cachedEvents WHERE provider = ?', [
      provider,
    ]);
  }
  transaction.topics.add(TOPIC);
}

/** Stores the source's calendars and keeps their visibility. Others lose their cached events. */
export async function replaceCalendars(transaction, provider, calendars) {
  const params = [provider, JSON.stringify(calendars.map(({id}) => id))];
  const removedIds = `(SELECT id FROM calendars WHERE provider = ?1
    AND id NOT IN (SELECT value FROM json_each(?2)))`;
  await transaction.run(
    `DELETE FROM cachedEvents WHERE provider = ?1 AND calendarId IN ${removedIds}`,
    params,
  );
  await transaction.run(
    `DELETE FROM calendars WHERE provider = ?1 AND id IN ${removedIds}`,
    params,
  );
  await insertRows(transaction, {
    table: 'calendars',
    columns: ['provider', 'id', 'title', 'color', 'isWritable', 'isPrimary'],
    rows: calendars.map(({id, title, color, isWritable, isPrimary}) => [
      provider,
      id,
      title,
      color,
      Number(isWritable),
      Number(isPrimary),
    ]),
    onConflict: `ON CONFLICT DO UPDATE SET title = excluded.title, color = excluded.color,
      isWritable = excluded.isWritable, isPrimary = excluded.isPrimary`,
  });
  transaction.topics.add(TOPIC);
}

export async function setCalendarVisibility(
  transaction,
  {provider, id},
  isVisible,
) {
  await transaction.run(
    'UPDATE calendars SET isVisible = ? WHERE provider = ? AND id = ?',
    [Number(isVisible), provider, id],
  );
  transaction.topics.add(TOPIC);
}

export async function deleteCalendarAccount(transaction, provider) {
  await replaceCalendars(transaction, provider, []);
  await transaction.run('DELETE FROM calendarAccounts WHERE provider = ?', [
    provider,
  ]);
}
