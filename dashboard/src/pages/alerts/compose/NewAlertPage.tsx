import { useState, type ReactElement } from 'react'
import { Controller, useForm, useFormState, useWatch, type Control } from 'react-hook-form'
import { useSearchParams } from 'react-router'
import { api, unwrapResponse } from '../../../api'
import {
  Button,
  Card,
  Form,
  Page,
  SecondaryText,
  Stack,
  Switch,
  UnsavedChangesGuard,
} from '../../../components'
import { useNow } from '../../../hooks/useNow'
import { AlertPreview } from '../AlertPreview'
import { useSavedMessages } from '../alertQueries'
import styles from '../Alerts.module.css'
import { createDraftPreview, EMPTY_MESSAGE, getTargetError, type AlertDraft } from './alertDraft'
import { MessageFields } from './MessageFields'
import { SavedMessagePicker } from './SavedMessagePicker'
import { SendAlertDialog } from './SendAlertDialog'
import { TargetFields } from './TargetFields'

export function NewAlertPage(): ReactElement {
  const isExercise = useSearchParams()[0].has('drill')
  const messagesQuery = useSavedMessages()
  return (
    <Page
      title={isExercise ? 'Run a drill' : 'Send an alert'}
      description={
        isExercise
          ? 'Displays mark it as a drill, and a real alert always takes its place.'
          : 'It covers signage and presentations. You confirm before anything is sent.'
      }
      backLink={{ to: '/alerts', label: 'Alerts' }}
    >
      <SavedMessagePicker messagesQuery={messagesQuery} isExercise={isExercise} />
      <AlertComposer key={String(isExercise)} isExercise={isExercise} />
    </Page>
  )
}

function AlertComposer({ isExercise }: { isExercise: boolean }): ReactElement {
  const form = useForm<AlertDraft>({
    defaultValues: { ...EMPTY_MESSAGE, isExercise, target: { kind: 'all' } },
  })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const [reviewedDraft, setReviewedDraft] = useState<AlertDraft>()

  async function reviewDraft(draft: AlertDraft): Promise<void> {
    // The preview route validates the draft, so that errors appear beside their fields.
    await unwrapResponse(api.POST('/admin/alerts/preview', { body: draft }))
    setReviewedDraft(draft)
  }

  return (
    <Card title="Write a message">
      <div className={styles.split}>
        <Form
          form={form}
          onSubmit={reviewDraft}
          actions={
            <Button type="submit" variant="primary" isLoading={isSubmitting}>
              Review and send
            </Button>
          }
        >
          <MessageFields />
          <Switch
            label="This is a drill"
            description="Displays show a DRILL band instead of the severity."
            {...form.register('isExercise')}
          />
          <Controller
            name="target"
            control={form.control}
            rules={{ validate: (target) => getTargetError(target) }}
            render={({ field, fieldState }) => (
              <TargetFields
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Form>
        <LivePreview control={form.control} />
      </div>
      <UnsavedChangesGuard isDirty={isDirty} />
      {reviewedDraft && (
        <SendAlertDialog draft={reviewedDraft} onClose={() => setReviewedDraft(undefined)} />
      )}
    </Card>
  )
}

function LivePreview({ control }: { control: Control<AlertDraft> }): ReactElement {
  const nowMs = useNow()
  const alert = useWatch({ control, compute: (draft: AlertDraft) => draft })
  return (
    <Stack gap="xs" className={styles.sticky}>
      <AlertPreview alert={createDraftPreview(alert, nowMs)} />
      <SecondaryText>Displays show longer text one page at a time.</SecondaryText>
    </Stack>
  )
}
