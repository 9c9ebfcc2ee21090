import type { TemplateContent } from '@hallbeam/signage-templates'
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useNowMs } from '../clock/useNowMs'
import type { SignageFeature } from './createSignageFeature'
import { getItemMediaId, type PlaylistItem } from './playlistItems'
import { TemplateSlide } from './TemplateSlide'

interface LiveTemplateProps {
  feature: SignageFeature
  content: TemplateContent
  onReady(): void
}

function LiveTemplate({ feature, content, onReady }: LiveTemplateProps): ReactElement | null {
  const { clock, syncStore } = feature.context
  const response = useStore(syncStore, (sync) => sync.response)
  const uris = useStore(feature.mediaStore, (cache) => cache.uris)
  const isCountdown = content.templateId === 'countdown'
  const nowMs = useNowMs(clock, isCountdown ? millisecondsInSecond : millisecondsInMinute)
  if (!response) return null

  return (
    <TemplateSlide
      content={content}
      branding={response.settings}
      now={nowMs}
      timeZone={response.display.timeZone}
      getMediaUri={(mediaId) => uris[mediaId] ?? null}
      ImageView={feature.views.ImageView}
      onReady={onReady}
    />
  )
}

interface SlotContentProps {
  feature: SignageFeature
  slotKey: number
  item: PlaylistItem
  isPlaying: boolean
}

/** Draws one playlist item, and passes the events of its view to the player. */
export function SlotContent({ feature, slotKey, item, isPlaying }: SlotContentProps): ReactElement {
  const { player, views, mediaStore } = feature
  // Read once, so that a view keeps its source if the file is evicted as it fades out.
  const [fileUri] = useState(() => mediaStore.getState().uris[getItemMediaId(item) ?? ''] ?? '')
  const onReady = (): void => player.handleReady(slotKey)
  const onError = (reason: string): void => player.handleError(slotKey, reason)

  switch (item.kind) {
    case 'template':
      return <LiveTemplate feature={feature} content={item} onReady={onReady} />
    case 'website':
      return <views.WebsiteView uri={item.url} onReady={onReady} onError={onError} />
    case 'image':
      return <views.ImageView uri={fileUri} fit="contain" onReady={onReady} onError={onError} />
    case 'video':
      return (
        <views.VideoView
          uri={fileUri}
          isPlaying={isPlaying}
          onReady={onReady}
          onError={onError}
          onProgress={(positionMs, durationMs) =>
            player.handleProgress(slotKey, positionMs, durationMs)
          }
          onEnd={() => player.handleEnd(slotKey)}
        />
      )
  }
}
