import { SkipBack, SkipForward } from 'lucide-react'
import { useEffect, useState, type ReactNode } from 'react'
import { Dialog, IconButton, SecondaryText } from '../../../components'
import { getItemDurationSec, getItemTitle } from '../items'
import { DURATION_RANGE_SEC } from '../limits'
import type { MediaById, PlaylistContent } from '../playlistApi'
import { ItemScreen } from './ItemPreview'
import styles from './Preview.module.css'

interface PlaybackDialogProps {
  content: PlaylistContent
  mediaById: MediaById
  onClose: () => void
}

/** Plays the items in order and in a loop, including changes that are not saved yet. */
export function PlaybackDialog({ content, mediaById, onClose }: PlaybackDialogProps): ReactNode {
  const { name, items } = content
  // Counts without wrapping, so that a playlist of one item restarts too.
  const [step, setStep] = useState(0)
  const [failedStep, setFailedStep] = useState<number>()
  const index = ((step % items.length) + items.length) % items.length
  const item = items[index]
  const durationSec = (item && getItemDurationSec(item, mediaById)) ?? DURATION_RANGE_SEC.minimum
  const isTimed = item?.kind !== 'video' || failedStep === step

  useEffect(() => {
    if (!isTimed) return
    const timer = setTimeout(() => setStep(step + 1), durationSec * 1000)
    return () => clearTimeout(timer)
  }, [step, isTimed, durationSec])

  if (!item) return null
  return (
    <Dialog title={`Preview of “${name}”`} size="large" onClose={onClose}>
      <div key={step} className={styles.playback}>
        <ItemScreen
          item={item}
          mediaById={mediaById}
          playback={{ onEnded: () => setStep(step + 1), onError: () => setFailedStep(step) }}
        />
        <div className={styles.timeline}>
          {isTimed && <span style={{ animationDuration: `${durationSec}s` }} />}
        </div>
      </div>
      <div className={styles.controls}>
        <p aria-live="polite">
          <strong dir="auto">{getItemTitle(item, mediaById)}</strong>
          <SecondaryText>
            {index + 1} of {items.length}
          </SecondaryText>
        </p>
        <IconButton
          icon={SkipBack}
          label="Previous item"
          variant="secondary"
          onClick={() => setStep(step - 1)}
        />
        <IconButton
          icon={SkipForward}
          label="Next item"
          variant="secondary"
          data-autofocus
          onClick={() => setStep(step + 1)}
        />
      </div>
    </Dialog>
  )
}
