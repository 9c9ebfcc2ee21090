import type { UseQueryResult } from '@tanstack/react-query'
import { Plus } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import type { Schemas } from '../../../api'
import { ButtonLink, Card, QueryBoundary, Row, SecondaryText, Switch } from '../../../components'
import { useSession } from '../../../session/useSession'
import { getAlertAppearance, type AlertKind } from '../alertAppearance'
import alertStyles from '../Alerts.module.css'
import type { AlertDraft } from './alertDraft'
import styles from './Compose.module.css'
import { SendAlertDialog } from './SendAlertDialog'
import { TargetFields } from './TargetFields'

interface SavedMessagePickerProps {
  messagesQuery: UseQueryResult<Schemas['SavedAlertMessage'][]>
  isExercise?: boolean
}

/** One tap opens a saved message's confirmation, and a second one sends it. */
export function SavedMessagePicker({
  messagesQuery,
  isExercise = false,
}: SavedMessagePickerProps): ReactElement {
  const [draft, setDraft] = useState<AlertDraft>()

  return (
    <Card
      title="Saved messages"
      description={isExercise ? 'Choose one to send as a drill.' : undefined}
    >
      <QueryBoundary query={messagesQuery} skeletonRowCount={2}>
        {(messages) =>
          messages.length === 0 ? (
            <NoSavedMessages />
          ) : (
            <ul className={styles.tiles}>
              {messages.map((message) => (
                <li key={message.id}>
                  <MessageTile
                    message={{ ...message, isExercise }}
                    onClick={() => setDraft({ ...message, isExercise, target: { kind: 'all' } })}
                  />
                </li>
              ))}
            </ul>
          )
        }
      </QueryBoundary>
      {draft && (
        <SendAlertDialog draft={draft} onClose={() => setDraft(undefined)}>
          <Switch
            label="This is a drill"
            checked={draft.isExercise}
            onChange={(event) => setDraft({ ...draft, isExercise: event.target.checked })}
          />
          <details className={alertStyles.disclosure}>
            <summary>Choose where it shows</summary>
            <TargetFields
              value={draft.target}
              onChange={(target) => setDraft({ ...draft, target })}
            />
          </details>
        </SendAlertDialog>
      )}
    </Card>
  )
}

function MessageTile({
  message,
  onClick,
}: {
  message: Schemas['SavedAlertMessage'] & AlertKind
  onClick: () => void
}): ReactElement {
  const { label, icon: Icon, style } = getAlertAppearance(message)
  return (
    <button type="button" className={styles.tile} onClick={onClick}>
      <span className={styles.tileIcon} style={style}>
        <Icon size={22} />
      </span>
      <span className={styles.tileText}>
        <strong>{message.headline}</strong>{' '}
        <SecondaryText>
          {label}
          {(message.isSilent || message.hasSilentKeyword) && ' · Silent'}
        </SecondaryText>
      </span>
    </button>
  )
}

function NoSavedMessages(): ReactElement {
  const isAdministrator = useSession().user.role === 'administrator'
  return (
    <Row className={styles.noMessages}>
      <SecondaryText>
        {isAdministrator
          ? 'Write your emergency messages now, so that sending one takes two taps.'
          : 'There are none yet. An administrator can add them.'}
      </SecondaryText>
      {isAdministrator && (
        <ButtonLink to="/alerts/messages" icon={Plus}>
          Add a message
        </ButtonLink>
      )}
    </Row>
  )
}
