import { createStore } from 'zustand/vanilla'
import type { Unsubscribe } from '../platform/eventEmitter'
import type { SignagePlatform, SignageViews } from '../platform/signage/signagePlatform'
import type {
  DisplayFeature,
  FeatureContext,
  ReadonlyStore,
  SyncResponse,
} from '../root/featureContext'
import { createMediaCache, type MediaCacheState } from './createMediaCache'
import { createPlaylistPlayer, type PlaylistPlayer } from './createPlaylistPlayer'
import { createSkipReporter } from './createSkipReporter'
import type { Media } from './mediaDownload'
import { getItemMediaId, isSameRevision, type Playlist } from './playlistItems'

export interface SignageStatus {
  /** The name of the playlist, or null while the default template shows. */
  nowPlaying: string | null
  storedFileCount: number
  totalFileCount: number
}

export interface SignageFeature extends DisplayFeature {
  store: ReadonlyStore<SignageStatus>
  player: PlaylistPlayer
  mediaStore: ReadonlyStore<MediaCacheState>
  views: SignageViews
  context: Pick<FeatureContext, 'clock' | 'syncStore'>
  /** Playback runs only while a layer is mounted, since nothing else can load an item. */
  setLayerMounted(isMounted: boolean): void
}

/** The logo first, then the files in the order in which they play. */
function sortMediaByUse({ media, playlist, settings }: SyncResponse): Media[] {
  const usedIds = [settings.logoMediaId, ...(playlist?.items ?? []).map(getItemMediaId)]
  return [...media].sort((left, right) => usedIds.indexOf(left.id) - usedIds.indexOf(right.id))
}

export function createSignageFeature(
  context: FeatureContext,
  platform: SignagePlatform,
): SignageFeature {
  const { syncStore, displayStateStore } = context
  const store = createStore<SignageStatus>(() => ({
    nowPlaying: null,
    storedFileCount: 0,
    totalFileCount: 0,
  }))
  const mediaCache = createMediaCache(context, platform.mediaStorage)
  const skipReporter = createSkipReporter(context)
  const player = createPlaylistPlayer({
    clock: context.clock,
    isMediaStored: (mediaId) => mediaId in mediaCache.store.getState().uris,
    onSkip(item, reason) {
      skipReporter.reportSkip(item.id, reason)
      const mediaId = getItemMediaId(item)
      if (mediaId) mediaCache.verifyMedia(mediaId)
    },
  })
  let subscriptions: Unsubscribe[] = []
  let playlist: Playlist | null = null
  let playlistMedia: Media[] = []
  /** Files of an earlier playlist that are still on screen. */
  let retiredMedia: Media[] = []
  let isLayerMounted = false

  function updatePause(): void {
    const { state, isForeground } = displayStateStore.getState()
    const isStarted = subscriptions.length > 0
    player.setPaused(!isStarted || !isLayerMounted || !isForeground || state !== 'idle')
  }

  function updateRequiredMedia(candidates: Media[]): void {
    const { current, outgoing } = player.store.getState()
    const shownIds = [current.item, outgoing?.item].map((item) => item && getItemMediaId(item))
    retiredMedia = candidates.filter(
      (media) => shownIds.includes(media.id) && !playlistMedia.some(({ id }) => id === media.id),
    )
    mediaCache.setRequiredMedia([...playlistMedia, ...retiredMedia])
  }

  function updateFileCounts(): void {
    const { uris } = mediaCache.store.getState()
    const storedFileCount = playlistMedia.filter((media) => media.id in uris).length
    store.setState({ storedFileCount, totalFileCount: playlistMedia.length })
  }

  function applySyncResponse(response: SyncResponse | null): void {
    // Without a reply nothing is known about which files are needed, so none is deleted.
    if (!response) return
    const previousMedia = [...playlistMedia, ...retiredMedia]
    playlistMedia = sortMediaByUse(response)
    updateRequiredMedia(previousMedia)
    updateFileCounts()
    if (isSameRevision(playlist, response.playlist)) return
    playlist = response.playlist
    skipReporter.reset()
    player.setPlaylist(playlist)
  }

  function subscribeToStores(): Unsubscribe[] {
    return [
      displayStateStore.subscribe(updatePause),
      syncStore.subscribe((sync, previousSync) => {
        if (sync.response !== previousSync.response) applySyncResponse(sync.response)
        if (sync.isServerReachable && !previousSync.isServerReachable) mediaCache.retryDownloads()
      }),
      mediaCache.store.subscribe(({ uris }, previousState) => {
        updateFileCounts()
        if (Object.keys(uris).some((id) => !(id in previousState.uris))) player.handleMediaChange()
      }),
      player.store.subscribe(({ current }, previousState) => {
        if (retiredMedia.length > 0) updateRequiredMedia(retiredMedia)
        if (current === previousState.current) return
        store.setState({ nowPlaying: current.item && playlist ? playlist.name : null })
      }),
    ]
  }

  return {
    store,
    player,
    mediaStore: mediaCache.store,
    views: platform.views,
    context,
    setLayerMounted(isMounted) {
      isLayerMounted = isMounted
      updatePause()
    },
    start() {
      subscriptions = subscribeToStores()
      applySyncResponse(syncStore.getState().response)
      updatePause()
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe()
      subscriptions = []
      playlist = null
      playlistMedia = []
      retiredMedia = []
      player.reset()
      store.setState(store.getInitialState())
      await mediaCache.stop()
    },
    clear: mediaCache.clear,
  }
}
