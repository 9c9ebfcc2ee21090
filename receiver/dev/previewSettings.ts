const DEFAULT_SERVER_URL = 'http://localhost:4000'
const QUERY_STORAGE_KEY = 'hallbeam-preview-query'

export interface PreviewSettings {
  /** Null for `?server=`, which previews a build that has no server address. */
  serverUrl: string | null
  /** The WebSocket address of the bridge that gives the LAN listener a real socket. */
  bridgeUrl: string | null
  /** Null outside the gallery, and empty for its list. */
  galleryEntryId: string | null
}

/** The router drops the query on its first navigation, so the tab keeps a copy for reloads. */
export function readPreviewSettings(): PreviewSettings {
  const query = new URLSearchParams(location.search)
  const galleryEntryId = query.get('gallery')
  if (location.search && galleryEntryId === null) {
    sessionStorage.setItem(QUERY_STORAGE_KEY, location.search)
  }
  const savedQuery = new URLSearchParams(sessionStorage.getItem(QUERY_STORAGE_KEY) ?? '')
  return {
    serverUrl: (savedQuery.get('server') ?? DEFAULT_SERVER_URL) || null,
    bridgeUrl: savedQuery.get('bridge'),
    galleryEntryId,
  }
}
