// These tables stay on this device: they are in neither sync nor backups.
export default `
  CREATE TABLE calendarAccounts (
    provider TEXT PRIMARY KEY,
    displayName TEXT NOT NULL,
    status TEXT NOT NULL
  );

  CREATE TABLE calendars (
    provider TEXT NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    color TEXT,
    isWritable INTEGER NOT NULL,
    isPrimary INTEGER NOT NULL,
    isVisible INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (provider, id)
  );

  -- startDay, endDay and dayCount only index the row. For a timed event they hold the
  -- days in the time zone at the time of caching; data holds its instants.
  CREATE TABLE cachedEvents (
    provider TEXT NOT NULL,
    calendarId TEXT NOT NULL,
    id TEXT NOT NULL,
    startDay TEXT NOT NULL,
    endDay TEXT NOT NULL,
    dayCount INTEGER NOT NULL,
    data TEXT NOT NULL,
    UNIQUE (provider, calendarId, id)
  );
  CREATE INDEX shortEventsByStartDay ON cachedEvents (startDay) WHERE dayCount <= 7;
  CREATE INDEX longEventsByEndDay ON cachedEvents (endDay) WHERE dayCount > 7;
`;
