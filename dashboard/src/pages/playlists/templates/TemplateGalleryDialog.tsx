import {
  createSampleContent,
  TEMPLATE_IDS,
  TEMPLATE_NAMES,
  type TemplateId,
} from '@hallbeam/signage-templates'
import type { ReactElement } from 'react'
import { Dialog } from '../../../components'
import { useNow } from '../../../hooks/useNow'
import tileStyles from '../../media/Tile.module.css'
import { TemplatePreview } from '../preview/TemplatePreview'

const TEMPLATE_HINTS: Record<TemplateId, string> = {
  welcome: 'Greet guests and families',
  announcement: 'News, with an optional photo',
  agenda: 'The day’s events by time',
  menu: 'Dishes in up to three columns',
  countdown: 'The time left until a big day',
  link: 'A form or page to scan',
}

interface TemplateGalleryDialogProps {
  onChoose: (templateId: TemplateId) => void
  onClose: () => void
}

export function TemplateGalleryDialog({
  onChoose,
  onClose,
}: TemplateGalleryDialogProps): ReactElement {
  const nowMs = useNow()

  function chooseTemplate(templateId: TemplateId): void {
    onChoose(templateId)
    onClose()
  }

  return (
    <Dialog
      title="Choose a template"
      description="Each one takes your logo and accent color, in light or dark."
      size="large"
      onClose={onClose}
    >
      <ul className={tileStyles.grid}>
        {TEMPLATE_IDS.map((templateId) => (
          <li key={templateId}>
            <button
              type="button"
              className={tileStyles.tile}
              onClick={() => chooseTemplate(templateId)}
            >
              <div className={tileStyles.picture}>
                <TemplatePreview content={createSampleContent(templateId, nowMs)} />
              </div>
              <span className={tileStyles.title}>{TEMPLATE_NAMES[templateId]}</span>
              <span className={tileStyles.details}>{TEMPLATE_HINTS[templateId]}</span>
            </button>
          </li>
        ))}
      </ul>
    </Dialog>
  )
}
