-- In every table, a column named *_at holds milliseconds since the Unix epoch.

CREATE TABLE organizations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  subscription_status TEXT NOT NULL
    CHECK (subscription_status IN ('active', 'trialing', 'past_due', 'canceled')),
  subscription_changed_at INTEGER NOT NULL,
  accent_color TEXT,
  logo_media_id TEXT REFERENCES media_assets (id) ON DELETE SET NULL,
  alert_language TEXT NOT NULL DEFAULT 'en',
  minimum_app_version TEXT,
  -- Administrators look the PIN up in the dashboard. Displays receive only admin_pin_hash (JSON).
  admin_pin TEXT NOT NULL,
  admin_pin_hash TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  organization_id TEXT REFERENCES organizations (id) ON DELETE CASCADE,
  email TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('operator', 'administrator', 'editor', 'alert_sender')),
  -- JSON array of the locations that an alert_sender may address.
  locations TEXT NOT NULL DEFAULT '[]',
  -- NULL until the invitation is accepted.
  password_hash TEXT,
  last_signed_in_at INTEGER,
  created_at INTEGER NOT NULL,
  CHECK ((role = 'operator') = (organization_id IS NULL))
) STRICT;
CREATE INDEX users_by_organization ON users (organization_id);

CREATE TABLE user_sessions (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX user_sessions_by_user ON user_sessions (user_id);

-- One-time invitation and password reset links. A user has at most one.
CREATE TABLE account_links (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  token_hash TEXT NOT NULL UNIQUE,
  -- The creator has seen the token, so the link must not outlive the creator's account.
  created_by_user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;

-- The actor is copied, not referenced, so that an entry outlives its user.
CREATE TABLE audit_entries (
  id INTEGER PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  actor_name TEXT NOT NULL,
  actor_email TEXT,
  action TEXT NOT NULL,
  target_id TEXT,
  summary TEXT NOT NULL,
  occurred_at INTEGER NOT NULL
) STRICT;
CREATE INDEX audit_entries_by_organization ON audit_entries (organization_id, id);
CREATE INDEX audit_entries_by_time ON audit_entries (occurred_at);
