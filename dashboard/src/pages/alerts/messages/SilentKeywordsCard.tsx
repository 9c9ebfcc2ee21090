import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { toast } from 'sonner'
import { api, getFieldIssues, unwrapResponse } from '../../../api'
import {
  Button,
  Card,
  Form,
  QueryBoundary,
  Row,
  TextField,
  UnsavedChangesGuard,
} from '../../../components'

export function SilentKeywordsCard(): ReactElement {
  const settingsQuery = useQuery({
    queryKey: ['alert-settings'],
    queryFn: () => unwrapResponse(api.GET('/admin/alert-settings')),
  })
  return (
    <Card
      title="Silent keywords"
      description="An alert that contains one of these is silent, whoever sends it. While it is active, no other alert plays a tone either."
    >
      <QueryBoundary query={settingsQuery} skeletonRowCount={1}>
        {({ silentKeywords }) => <KeywordsForm savedKeywords={silentKeywords} />}
      </QueryBoundary>
    </Card>
  )
}

function KeywordsForm({ savedKeywords }: { savedKeywords: string[] }): ReactElement {
  const form = useForm({ defaultValues: { keywords: savedKeywords.join(', ') } })
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control })

  async function saveKeywords({ keywords }: { keywords: string }): Promise<void> {
    const silentKeywords = keywords
      .split(/[,;，、]/)
      .map((keyword) => keyword.trim())
      .filter(Boolean)
    try {
      const settings = await unwrapResponse(
        api.PUT('/admin/alert-settings', { body: { silentKeywords } }),
      )
      form.reset({ keywords: settings.silentKeywords.join(', ') })
      toast.success('Keywords saved')
    } catch (error) {
      // The server reports by list index, while the form has a single field.
      if (getFieldIssues(error).length === 0) throw error
      form.setError('keywords', { message: 'Use up to 50 keywords of 2 to 60 characters each.' })
    }
  }

  return (
    <Form
      form={form}
      onSubmit={saveKeywords}
      actions={
        <Row>
          <Button type="submit" isLoading={isSubmitting}>
            Save keywords
          </Button>
        </Row>
      }
    >
      <TextField
        label="Keywords"
        hint="Separate them with commas. Case and spacing don’t matter."
        autoComplete="off"
        error={errors.keywords?.message}
        {...form.register('keywords')}
      />
      <UnsavedChangesGuard isDirty={isDirty} />
    </Form>
  )
}
