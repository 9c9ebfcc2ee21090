import type { Notice } from '@hallbeam/mirror-protocol/sender'
import { EyeOff, ScreenShare } from 'lucide-react'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card, Footnote } from '../components/Card'
import { CodeField } from '../components/CodeField'
import { Heading } from '../components/Heading'
import { useCodeEntry } from '../hooks/useCodeEntry'

interface CodeRefusedScreenProps {
  notice: Notice
  onSubmit(code: string): void
  onCancel(): void
}

export function CodeRefusedScreen(props: CodeRefusedScreenProps): ReactElement {
  const [codeEntry, validateCode] = useCodeEntry()
  return (
    <>
      <Heading {...props.notice} />
      <Card onSubmit={() => validateCode() && props.onSubmit(codeEntry.code)}>
        <CodeField {...codeEntry} autoFocus />
        <Button type="submit" icon={ScreenShare}>
          Share screen
        </Button>
        <Button variant="quiet" onClick={props.onCancel}>
          Cancel
        </Button>
      </Card>
      <Footnote>
        <EyeOff size={14} />
        Nobody can see your screen yet.
      </Footnote>
    </>
  )
}
