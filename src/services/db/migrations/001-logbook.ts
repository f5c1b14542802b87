// References are deferred, so that one write may bring its records in any order. The write path
// does the cascading, since each deleted child needs a tombstone.
export const logbookTables = `
CREATE TABLE own_ports (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, countryCode TEXT NOT NULL,
  lat REAL NOT NULL, lon REAL NOT NULL, timezone TEXT NOT NULL, updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE cruises (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, cruiseLine TEXT NOT NULL, ship TEXT NOT NULL, cabin TEXT,
  startDate TEXT NOT NULL, endDate TEXT NOT NULL, rating INTEGER NOT NULL, notes TEXT NOT NULL,
  budgetAmount TEXT, budgetCurrency TEXT NOT NULL, isSample INTEGER NOT NULL,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX cruises_by_start ON cruises (startDate);
CREATE INDEX cruises_by_end ON cruises (endDate);

CREATE TABLE stops (
  id TEXT PRIMARY KEY, cruiseId TEXT NOT NULL REFERENCES cruises DEFERRABLE INITIALLY DEFERRED,
  kind TEXT NOT NULL, portId TEXT, label TEXT, dayDate TEXT NOT NULL, "order" INTEGER NOT NULL,
  arrival TEXT, departure TEXT, allAboard TEXT, missed INTEGER NOT NULL, updatedAt TEXT NOT NULL,
  UNIQUE (cruiseId, id)
) STRICT;
CREATE INDEX stops_by_port ON stops (portId, dayDate);

CREATE TABLE excursions (
  id TEXT PRIMARY KEY, cruiseId TEXT NOT NULL, stopId TEXT NOT NULL, title TEXT NOT NULL,
  startTime TEXT, cost TEXT, currency TEXT, notes TEXT NOT NULL, updatedAt TEXT NOT NULL,
  FOREIGN KEY (cruiseId, stopId) REFERENCES stops (cruiseId, id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX excursions_by_cruise ON excursions (cruiseId, stopId);
CREATE INDEX excursions_by_stop ON excursions (stopId);

CREATE TABLE entries (
  id TEXT PRIMARY KEY, cruiseId TEXT NOT NULL REFERENCES cruises DEFERRABLE INITIALLY DEFERRED,
  stopId TEXT, dayDate TEXT NOT NULL, time TEXT NOT NULL, timezone TEXT NOT NULL, mood INTEGER NOT NULL,
  updatedAt TEXT NOT NULL, foldedText TEXT NOT NULL, text TEXT NOT NULL,
  UNIQUE (cruiseId, id),
  FOREIGN KEY (cruiseId, stopId) REFERENCES stops (cruiseId, id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX entries_by_cruise ON entries (cruiseId, stopId);
CREATE INDEX entries_by_stop ON entries (stopId);
CREATE INDEX entries_for_search ON entries (time, foldedText);

CREATE TABLE photos (
  id TEXT PRIMARY KEY, cruiseId TEXT NOT NULL, ownerType TEXT NOT NULL, ownerId TEXT NOT NULL,
  localUri TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL, takenAt TEXT,
  "order" INTEGER NOT NULL, updatedAt TEXT NOT NULL,
  stopId TEXT AS (iif(ownerType = 'stop', ownerId, NULL)),
  entryId TEXT AS (iif(ownerType = 'journal', ownerId, NULL)),
  FOREIGN KEY (cruiseId, stopId) REFERENCES stops (cruiseId, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (cruiseId, entryId) REFERENCES entries (cruiseId, id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX photos_by_owner ON photos (ownerId, "order");
CREATE INDEX photos_by_stop ON photos (cruiseId, stopId);
CREATE INDEX photos_by_entry ON photos (cruiseId, entryId);
CREATE INDEX photos_by_file ON photos (localUri);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY, cruiseId TEXT NOT NULL REFERENCES cruises DEFERRABLE INITIALLY DEFERRED,
  stopId TEXT, excursionId TEXT REFERENCES excursions DEFERRABLE INITIALLY DEFERRED,
  date TEXT NOT NULL, category TEXT NOT NULL, amount TEXT NOT NULL, currency TEXT NOT NULL,
  note TEXT NOT NULL, updatedAt TEXT NOT NULL,
  FOREIGN KEY (cruiseId, stopId) REFERENCES stops (cruiseId, id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX expenses_by_cruise ON expenses (cruiseId, stopId);
CREATE INDEX expenses_by_stop ON expenses (stopId);
CREATE INDEX expenses_by_excursion ON expenses (excursionId);

CREATE TABLE tombstones (
  recordType TEXT NOT NULL, recordId TEXT NOT NULL, cruiseId TEXT, deletedAt TEXT NOT NULL,
  PRIMARY KEY (recordType, recordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX tombstones_by_cruise ON tombstones (cruiseId);

-- pending: written here since sync last looked. changeTag: the cloud file that holds this version.
CREATE TABLE sync_state (
  recordType TEXT NOT NULL, recordId TEXT NOT NULL, cruiseId TEXT, pending INTEGER NOT NULL,
  changeTag TEXT, history TEXT,
  PRIMARY KEY (recordType, recordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX sync_state_by_cruise ON sync_state (cruiseId);
CREATE INDEX sync_state_unsent ON sync_state (cruiseId) WHERE pending OR changeTag IS NULL;

CREATE TABLE sync_files (
  name TEXT PRIMARY KEY, cruiseId TEXT, standing TEXT NOT NULL, mergedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sync_files_by_cruise ON sync_files (cruiseId);

CREATE TABLE sync_photos_due (cruiseId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
CREATE TABLE sync_photos_cleared (photoId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
CREATE TABLE sync_account (account TEXT NOT NULL) STRICT;

CREATE TABLE last_stamp (stamp TEXT NOT NULL) STRICT;
INSERT INTO last_stamp VALUES ('1970-01-01T00:00:00.000Z');

CREATE TABLE loose_photos (localUri TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE calendar_events (recordId TEXT PRIMARY KEY, calendarEventId TEXT NOT NULL) STRICT;
`;
