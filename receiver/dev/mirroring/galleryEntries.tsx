import type { ComponentProps, ReactElement } from 'react'
import type { Sender } from '../../modules/mirror-receiver'
import { EndSessionDialog } from '../../src/mirroring/views/EndSessionDialog'
import { PresentPrompt } from '../../src/mirroring/views/PresentPrompt'
import { SessionLabel } from '../../src/mirroring/views/SessionLabel'
import { StreamFrame } from '../../src/mirroring/views/StreamFrame'
import type { GalleryEntry } from '../gallery/galleryEntry'
import { SampleSlide } from './SampleSlide'

const LAPTOP_ASPECT_RATIO = 16 / 10
const PHONE_ASPECT_RATIO = 9 / 19.5
const LAPTOP: Sender = { name: 'Chromebook 14', platform: 'chromeos' }
const PHONE: Sender = { name: 'Library iPhone', platform: 'ios' }
const LONGEST: Sender = { name: 'Mathematics Workroom MacBook Pro 16-inch', platform: 'macos' }

const ignorePress = (): void => undefined

function createEntry(
  id: string,
  title: string,
  overlay: ReactElement | null,
  aspectRatio = LAPTOP_ASPECT_RATIO,
): GalleryEntry {
  return {
    id: `mirroring-${id}`,
    title: `Mirroring: ${title}`,
    render: () => (
      <>
        <StreamFrame isOnScreen>
          <SampleSlide aspectRatio={aspectRatio} />
        </StreamFrame>
        {overlay}
      </>
    ),
  }
}

function renderLabel(props: Partial<ComponentProps<typeof SessionLabel>>): ReactElement {
  return (
    <SessionLabel
      sender={LAPTOP}
      isStarting={false}
      isPaused={false}
      isInterrupted={false}
      {...props}
    />
  )
}

function renderPrompt(sender: Sender): ReactElement {
  return <PresentPrompt sender={sender} remainingSeconds={12} onAnswer={ignorePress} />
}

export const mirroringGalleryEntries: GalleryEntry[] = [
  createEntry('stream', 'letterboxed stream', null),
  createEntry('banner', 'presenter banner', renderLabel({ isStarting: true })),
  createEntry('banner-longest', 'longest name', renderLabel({ isStarting: true, sender: LONGEST })),
  createEntry(
    'portrait',
    'phone in portrait',
    renderLabel({ isStarting: true, sender: PHONE }),
    PHONE_ASPECT_RATIO,
  ),
  createEntry('paused', 'paused', renderLabel({ isPaused: true })),
  createEntry('reconnecting', 'network drop', renderLabel({ isInterrupted: true })),
  createEntry('takeover', 'takeover prompt', renderPrompt(LAPTOP)),
  createEntry('takeover-longest', 'takeover prompt, longest name', renderPrompt(LONGEST)),
  createEntry(
    'end-confirmation',
    'ending with Back',
    <EndSessionDialog senderName={LONGEST.name} onConfirm={ignorePress} onCancel={ignorePress} />,
  ),
]
