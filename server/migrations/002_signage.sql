-- The files of a row are DATA_DIRECTORY/media/<id> and <id>.thumbnail. Neither ever changes.
CREATE TABLE media_assets (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  file_name TEXT NOT NULL,
  -- file_name in lower case and without accents, because SQLite folds only ASCII.
  search_text TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('image', 'video')),
  mime TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  checksum TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  duration_ms INTEGER,
  has_thumbnail INTEGER NOT NULL CHECK (has_thumbnail IN (0, 1)),
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX media_assets_by_organization ON media_assets (organization_id, created_at);

CREATE TABLE playlists (
  id TEXT PRIMARY KEY,
  organization_id TEXT NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  -- Incremented by every save. A save must name the revision that it was based on.
  revision INTEGER NOT NULL,
  -- Derived from playlist_items at every save, so that the list of playlists reads no items.
  item_count INTEGER NOT NULL,
  total_duration_sec INTEGER NOT NULL,
  updated_by_name TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE INDEX playlists_by_organization ON playlists (organization_id);

CREATE TABLE playlist_items (
  playlist_id TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
  item_index INTEGER NOT NULL,
  -- A PlaylistItemInput as JSON, whose properties depend on its kind.
  content TEXT NOT NULL,
  -- The file of an image or video item, or the photo of an announcement template.
  media_id TEXT REFERENCES media_assets (id),
  PRIMARY KEY (playlist_id, item_index)
) STRICT;

CREATE INDEX playlist_items_by_media ON playlist_items (media_id, playlist_id)
  WHERE media_id IS NOT NULL;
