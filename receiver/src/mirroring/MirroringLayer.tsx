import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useRemoteKey } from '../components/focus'
import type { MirroringFeature } from './createMirroringFeature'
import { EndSessionDialog } from './views/EndSessionDialog'
import { PresentPrompt } from './views/PresentPrompt'
import { SessionLabel } from './views/SessionLabel'
import { StreamFrame } from './views/StreamFrame'

/** Stays mounted while idle, when it draws nothing but an approval prompt. */
export function MirroringLayer({ feature }: { feature: MirroringFeature }): ReactElement {
  const { presenter, connections, prompt, isBannerVisible, isMuted } = useStore(feature.store)
  const [confirmingSessionId, setConfirmingSessionId] = useState<string | null>(null)
  const presenterConnection = presenter && connections[presenter.sessionId]

  useRemoteKey((key) => {
    if (key === 'back' && presenter) setConfirmingSessionId(presenter.sessionId)
  })

  return (
    <>
      {/* An applicant's view is mounted before its first frame, which it would otherwise miss. */}
      {Object.entries(connections).map(([sessionId, { streamUrl }]) => {
        const isOnScreen = sessionId === presenter?.sessionId
        return (
          <StreamFrame key={sessionId} isOnScreen={isOnScreen}>
            {streamUrl && (
              <feature.StreamView
                streamUrl={streamUrl}
                isMuted={isMuted || !isOnScreen}
                onFrame={() => feature.confirmFrame(sessionId)}
              />
            )}
          </StreamFrame>
        )
      })}
      {presenter && presenterConnection && (
        <SessionLabel
          sender={presenter.sender}
          isStarting={isBannerVisible}
          isPaused={presenterConnection.isPaused}
          isInterrupted={presenterConnection.isInterrupted}
        />
      )}
      {presenter && presenter.sessionId === confirmingSessionId && (
        <EndSessionDialog
          senderName={presenter.sender.name}
          onConfirm={feature.endSession}
          onCancel={() => setConfirmingSessionId(null)}
        />
      )}
      {prompt && (
        <PresentPrompt
          key={prompt.promptId}
          sender={prompt.sender}
          remainingSeconds={prompt.remainingSeconds}
          onAnswer={(isAccepted) => feature.answerPrompt(prompt.sessionId, isAccepted)}
        />
      )}
    </>
  )
}
