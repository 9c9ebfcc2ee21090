import type { ReactElement } from 'react'
import type { Schemas } from '../../api'
import { Card } from '../../components'
import { SessionContext, useSession } from '../../session/useSession'
import { TemplatePreview } from '../playlists/preview/TemplatePreview'
import { isHexColor } from './AccentColorField'

const SAMPLE_CONTENT: Schemas['TemplateContent'] = {
  templateId: 'welcome',
  templateFields: {
    theme: 'dark',
    eyebrow: 'Good morning',
    title: 'Welcome',
    message: 'Your name, logo and color appear on every template.',
  },
}

type Branding = Pick<Schemas['OrganizationProfile'], 'name' | 'logoMediaId' | 'accentColor'>

export function BrandingPreview({ name, logoMediaId, accentColor }: Branding): ReactElement {
  const { user, organization } = useSession()
  // The preview reads the branding from the session, so it gets one with the unsaved values.
  const draft = organization && {
    ...organization,
    name,
    logoMediaId,
    accentColor: isHexColor(accentColor) ? accentColor : null,
  }
  return (
    <Card title="On your displays">
      <SessionContext value={{ user, organization: draft }}>
        <TemplatePreview content={SAMPLE_CONTENT} />
      </SessionContext>
    </Card>
  )
}
