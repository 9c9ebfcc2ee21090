import { tvLayout } from '@hallbeam/theme'
import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import { createTemplatePalette } from './palette'
import { AgendaTemplate } from './templates/AgendaTemplate'
import { AnnouncementTemplate } from './templates/AnnouncementTemplate'
import { CountdownTemplate } from './templates/CountdownTemplate'
import { LinkTemplate } from './templates/LinkTemplate'
import { MenuTemplate } from './templates/MenuTemplate'
import { WelcomeTemplate } from './templates/WelcomeTemplate'
import type { TemplateContent, TemplateEnvironment } from './types'

export interface SignageTemplateProps extends Omit<TemplateEnvironment, 'height' | 'palette'> {
  content: TemplateContent
  /** The drawn size. The template is laid out 960 dp wide and scaled to `width`. */
  width: number
  height: number
}

function renderContent(content: TemplateContent, environment: TemplateEnvironment): ReactElement {
  switch (content.templateId) {
    case 'welcome':
      return <WelcomeTemplate fields={content.templateFields} environment={environment} />
    case 'announcement':
      return <AnnouncementTemplate fields={content.templateFields} environment={environment} />
    case 'agenda':
      return <AgendaTemplate fields={content.templateFields} environment={environment} />
    case 'menu':
      return <MenuTemplate fields={content.templateFields} environment={environment} />
    case 'countdown':
      return <CountdownTemplate fields={content.templateFields} environment={environment} />
    case 'link':
      return <LinkTemplate fields={content.templateFields} environment={environment} />
  }
}

export function SignageTemplate({
  content,
  width,
  height,
  ...props
}: SignageTemplateProps): ReactElement {
  const { theme } = content.templateFields
  const { accentColor } = props.branding
  const palette = useMemo(() => createTemplatePalette(theme, accentColor), [theme, accentColor])
  const scale = width / tvLayout.width
  const layoutHeight = scale > 0 ? height / scale : tvLayout.height

  return (
    <View style={{ width, height, overflow: 'hidden', backgroundColor: palette.background }}>
      <View
        style={{
          position: 'absolute',
          width: tvLayout.width,
          height: layoutHeight,
          transform: [{ scale }],
          transformOrigin: 'left top',
        }}
      >
        {renderContent(content, { ...props, palette, height: layoutHeight })}
      </View>
    </View>
  )
}
