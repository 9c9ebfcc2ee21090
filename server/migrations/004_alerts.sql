CREATE TABLE alert_providers (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('webhook', 'feed')),
  -- JSON array. Empty addresses every display.
  locations TEXT NOT NULL,
  minimum_severity TEXT NOT NULL,
  -- Applies to a message without <expires>.
  default_duration_minutes INTEGER NOT NULL,
  secret_hash TEXT,
  -- JSON: {url, pollIntervalSec, listsEveryActiveAlert}.
  feed TEXT,
  last_polled_at INTEGER,
  -- The three failure columns describe the current run of consecutive failed polls.
  failure_count INTEGER NOT NULL DEFAULT 0,
  failing_since_at INTEGER,
  failure_reason TEXT,
  created_at INTEGER NOT NULL,
  CHECK ((kind = 'webhook') = (secret_hash IS NOT NULL)),
  CHECK ((kind = 'feed') = (feed IS NOT NULL))
) STRICT;
CREATE INDEX alert_providers_by_organization ON alert_providers (organization_id);

-- The ledger of distinct CAP messages. Which alerts are in force is a function of this set and not
-- of the order of arrival.
CREATE TABLE cap_messages (
  id INTEGER PRIMARY KEY,
  provider_id TEXT NOT NULL REFERENCES alert_providers (id) ON DELETE CASCADE,
  provider_ref TEXT NOT NULL UNIQUE,
  -- JSON LedgerEntry. NULL for a message without effect, such as a Test.
  entry TEXT,
  -- Set while a filter, or its absence from the feed, is all that keeps the alert off the displays.
  is_withheld INTEGER NOT NULL DEFAULT 0,
  last_received_at INTEGER NOT NULL
) STRICT;
CREATE INDEX cap_messages_by_provider ON cap_messages (provider_id);
CREATE INDEX cap_messages_by_time ON cap_messages (last_received_at);

-- A message's own identifier and the identifiers that it references.
CREATE TABLE cap_message_identifiers (
  message_id INTEGER NOT NULL REFERENCES cap_messages (id) ON DELETE CASCADE,
  identifier TEXT NOT NULL,
  provider_id TEXT NOT NULL,
  PRIMARY KEY (message_id, identifier)
) STRICT, WITHOUT ROWID;
CREATE INDEX cap_message_identifiers_by_identifier
  ON cap_message_identifiers (provider_id, identifier);

CREATE TABLE alerts (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  provider_ref TEXT NOT NULL,
  chain_id TEXT NOT NULL,
  source_kind TEXT NOT NULL CHECK (source_kind IN ('manual', 'provider')),
  -- The user's or provider's name, copied so that the history outlives them.
  source_name TEXT NOT NULL,
  provider_id TEXT REFERENCES alert_providers (id) ON DELETE SET NULL,
  message_id INTEGER REFERENCES cap_messages (id) ON DELETE SET NULL,
  severity TEXT NOT NULL,
  is_exercise INTEGER NOT NULL,
  is_silent INTEGER NOT NULL,
  sent_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  -- Later than created_at for a scheduled alert.
  starts_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  has_provider_expiry INTEGER NOT NULL,
  -- Both are NULL for an alert that is in force or that ran until expires_at.
  ended_at INTEGER,
  end_reason TEXT,
  -- JSON AlertTarget.
  target TEXT NOT NULL,
  headline TEXT NOT NULL,
  -- JSON array.
  areas TEXT NOT NULL,
  instruction TEXT NOT NULL,
  description TEXT NOT NULL,
  UNIQUE (organization_id, provider_ref)
) STRICT;
CREATE INDEX alerts_by_organization ON alerts (organization_id, created_at);
CREATE INDEX alerts_open_by_organization ON alerts (organization_id, expires_at)
  WHERE ended_at IS NULL;
CREATE INDEX alerts_open_by_expiry ON alerts (expires_at) WHERE ended_at IS NULL;
CREATE INDEX alerts_by_provider ON alerts (provider_id, expires_at);
CREATE INDEX alerts_by_message ON alerts (message_id);

-- One row for each addressed display. The display is copied, not referenced, so that the proof of
-- delivery does not change when a display is renamed, moved or removed.
CREATE TABLE alert_deliveries (
  alert_id TEXT NOT NULL REFERENCES alerts (id) ON DELETE CASCADE,
  display_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  location TEXT NOT NULL,
  shown_at INTEGER,
  PRIMARY KEY (alert_id, display_id)
) STRICT, WITHOUT ROWID;

-- Running totals of alert_deliveries. A row exists once the alert's recipients are recorded.
CREATE TABLE alert_delivery_totals (
  alert_id TEXT PRIMARY KEY REFERENCES alerts (id) ON DELETE CASCADE,
  recipient_count INTEGER NOT NULL,
  shown_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE alert_log_entries (
  id INTEGER PRIMARY KEY,
  provider_id TEXT NOT NULL REFERENCES alert_providers (id) ON DELETE CASCADE,
  outcome TEXT NOT NULL,
  reason TEXT NOT NULL,
  alert_id TEXT REFERENCES alerts (id) ON DELETE SET NULL,
  -- JSON LoggedMessage. NULL when no CAP message could be read.
  message TEXT,
  -- The start of a body that could not be read.
  body_excerpt TEXT,
  -- Consecutive identical entries are stored once.
  repeat_count INTEGER NOT NULL DEFAULT 1,
  received_at INTEGER NOT NULL
) STRICT;
CREATE INDEX alert_log_entries_by_provider ON alert_log_entries (provider_id, id);
CREATE INDEX alert_log_entries_by_alert ON alert_log_entries (alert_id);

CREATE TABLE saved_alert_messages (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  severity TEXT NOT NULL,
  headline TEXT NOT NULL,
  instruction TEXT NOT NULL,
  description TEXT NOT NULL,
  duration_minutes INTEGER NOT NULL,
  is_silent INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX saved_alert_messages_by_organization ON saved_alert_messages (organization_id);

-- An organization without a row uses the default keywords.
CREATE TABLE alert_settings (
  organization_id TEXT PRIMARY KEY REFERENCES organizations (id) ON DELETE CASCADE,
  -- JSON array.
  silent_keywords TEXT NOT NULL
) STRICT;
