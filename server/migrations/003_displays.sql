CREATE TABLE displays (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  location TEXT NOT NULL DEFAULT '',
  connection_name TEXT NOT NULL,
  -- The normalized connection_name. NULL while unpaired, which releases the name.
  connection_key TEXT UNIQUE,
  -- Derived from name, location and connection_name for the dashboard's list.
  search_text TEXT NOT NULL,
  name_sort_key TEXT NOT NULL,
  location_sort_key TEXT NOT NULL,

  wifi_name TEXT,
  time_zone TEXT,
  playlist_id TEXT REFERENCES playlists (id) ON DELETE SET NULL,
  show_footer INTEGER NOT NULL DEFAULT 1,
  allow_takeover INTEGER NOT NULL DEFAULT 0,
  mirroring_mode TEXT NOT NULL DEFAULT 'code'
    CHECK (mirroring_mode IN ('code', 'approval', 'disabled')),
  -- NULL selects the organization's PIN.
  admin_pin_hash TEXT,

  device_id TEXT NOT NULL,
  model TEXT NOT NULL,
  app_version TEXT NOT NULL,
  app_version_rank INTEGER NOT NULL,
  -- Both are NULL while unpaired.
  credential_hash TEXT UNIQUE,
  revocation_token_hash TEXT UNIQUE,
  paired_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,

  -- Reported by the device. Not indexed, so that a heartbeat rewrites no index.
  reported_status TEXT NOT NULL DEFAULT 'idle',
  last_seen_at INTEGER NOT NULL,
  now_playing TEXT,
  presenter_name TEXT,
  lan_url TEXT,
  warnings TEXT NOT NULL DEFAULT '[]',
  performance TEXT NOT NULL DEFAULT '{}'
) STRICT;
CREATE INDEX displays_by_organization ON displays (organization_id, id);
CREATE INDEX displays_by_name ON displays (organization_id, name_sort_key);
CREATE INDEX displays_by_location ON displays (organization_id, location);
CREATE INDEX displays_by_playlist ON displays (playlist_id);

CREATE TABLE pairing_codes (
  code TEXT PRIMARY KEY,
  device_id TEXT NOT NULL,
  model TEXT NOT NULL,
  app_version TEXT NOT NULL,
  poll_token_hash TEXT NOT NULL,
  credential_hash TEXT NOT NULL,
  revocation_token_hash TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  claimed_by_organization_id TEXT REFERENCES organizations (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX pairing_codes_by_device ON pairing_codes (device_id);

-- The IDs of stored reports, which make a repeated upload a no-op.
CREATE TABLE report_receipts (
  display_id TEXT NOT NULL REFERENCES displays (id) ON DELETE CASCADE,
  report_id TEXT NOT NULL,
  received_at INTEGER NOT NULL,
  PRIMARY KEY (display_id, report_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE mirror_sessions (
  id TEXT NOT NULL,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  -- NULL after the display is deleted. The session still counts in the organization's charts.
  display_id TEXT REFERENCES displays (id) ON DELETE SET NULL,
  sender_name TEXT NOT NULL,
  sender_platform TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  end_reason TEXT NOT NULL
) STRICT;
CREATE INDEX mirror_sessions_by_display ON mirror_sessions (display_id, started_at);
CREATE INDEX mirror_sessions_by_time ON mirror_sessions (started_at);

-- Totals of mirror_sessions by quarter of an hour, from which the days of any time zone are summed.
CREATE TABLE mirror_session_totals (
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  sender_platform TEXT NOT NULL,
  interval_start_at INTEGER NOT NULL,
  session_count INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  PRIMARY KEY (organization_id, sender_platform, interval_start_at)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER add_session_to_totals AFTER INSERT ON mirror_sessions BEGIN
  INSERT INTO mirror_session_totals
  VALUES (new.organization_id, new.sender_platform, new.started_at / 900000 * 900000, 1, new.duration_ms)
  ON CONFLICT DO UPDATE
  SET session_count = session_count + 1, duration_ms = duration_ms + excluded.duration_ms;
END;

-- Sessions are deleted only by age, long after the longest chart has stopped showing them.
CREATE TRIGGER delete_expired_totals AFTER DELETE ON mirror_sessions BEGIN
  DELETE FROM mirror_session_totals
  WHERE organization_id = old.organization_id AND sender_platform = old.sender_platform
    AND interval_start_at = old.started_at / 900000 * 900000;
END;

-- Uploaded log entries, and the app_event, signage_skip and crash reports.
CREATE TABLE display_logs (
  id INTEGER PRIMARY KEY,
  display_id TEXT NOT NULL REFERENCES displays (id) ON DELETE CASCADE,
  source TEXT NOT NULL,
  level TEXT NOT NULL,
  message TEXT NOT NULL,
  detail TEXT,
  occurred_at INTEGER NOT NULL,
  received_at INTEGER NOT NULL
) STRICT;
CREATE INDEX display_logs_by_display ON display_logs (display_id, occurred_at);
CREATE INDEX display_logs_by_time ON display_logs (received_at);
