import { useQuery } from '@tanstack/react-query'
import { Clock, Monitor, Volume2, VolumeX } from 'lucide-react'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { ConfirmDialog, SecondaryText, Stack } from '../../../components'
import { formatNumber } from '../../../formatting'
import { useNow } from '../../../hooks/useNow'
import { useSession } from '../../../session/useSession'
import { formatLocations, formatMinutes, formatTarget } from '../alertFormatting'
import { AlertPreview } from '../AlertPreview'
import { createDraftPreview, getTargetError, type AlertDraft } from './alertDraft'
import styles from './Compose.module.css'

interface SendAlertDialogProps {
  draft: AlertDraft
  onClose: () => void
  /** Controls that change `draft`. */
  children?: ReactNode
}

/** The confirmation before an alert goes out. Sending never waits for the audience figures. */
export function SendAlertDialog({ draft, onClose, children }: SendAlertDialogProps): ReactElement {
  const navigate = useNavigate()
  const { user } = useSession()
  const nowMs = useNow()
  // Retrying after a lost reply must not send the alert twice.
  const [idempotencyKey] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'))
  const targetError = getTargetError(draft.target)
  const { data: preview } = useQuery({
    queryKey: ['alert-preview', draft],
    queryFn: () => unwrapResponse(api.POST('/admin/alerts/preview', { body: draft })),
    enabled: !targetError,
  })
  const noun = draft.isExercise ? 'drill' : 'alert'
  const isSilent = preview?.isSilent ?? draft.isSilent
  const audience =
    draft.target.kind === 'all' ? formatLocations(user.locations) : formatTarget(draft.target)

  async function sendAlert(): Promise<void> {
    if (targetError) throw new Error(targetError)
    const alert = await unwrapResponse(
      api.POST('/admin/alerts', { body: { ...draft, idempotencyKey } }),
    )
    await navigate(`/alerts/${alert.id}`, { state: { isSaved: true } })
  }

  return (
    <ConfirmDialog
      title={draft.isExercise ? 'Start this drill?' : 'Send this alert?'}
      confirmLabel={`Send ${noun} now`}
      isDestructive={!draft.isExercise}
      onConfirm={sendAlert}
      onClose={onClose}
    >
      <Stack gap="sm" className={styles.confirmation}>
        <AlertPreview
          alert={{ ...createDraftPreview(draft, nowMs), ...(preview && { areas: preview.areas }) }}
        />
        <ul className={styles.facts}>
          <li>
            <Monitor size={16} />
            <span>
              <strong>{targetError ?? audience}</strong>{' '}
              {preview && <SecondaryText>{describeReach(preview)}</SecondaryText>}
            </span>
          </li>
          <li>
            {isSilent ? <VolumeX size={16} /> : <Volume2 size={16} />}
            {isSilent
              ? `Silent${draft.isSilent ? '' : ', because of a keyword'}`
              : 'Plays the tone once'}
          </li>
          <li>
            <Clock size={16} />
            For {formatMinutes(draft.durationMinutes)}, or until you end it
          </li>
        </ul>
        {children}
      </Stack>
    </ConfirmDialog>
  )
}

function describeReach({ recipientCount, connectedCount }: Schemas['AlertPreview']): string {
  if (recipientCount === 0) return '· no display is paired there'
  const offlineCount = recipientCount - connectedCount
  const suffix = offlineCount > 0 ? `, ${formatNumber(offlineCount)} offline` : ''
  return `· ${formatNumber(recipientCount)} paired${suffix}`
}
