import type { Schemas } from '@hallbeam/api-client'
import { spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { BrandedColumn } from '../components/BrandedColumn'
import { Circle } from '../components/Circle'
import { SafeArea } from '../components/SafeArea'
import type { TemplateProps } from '../types'

const TEXT_WIDTH = 760
const SUN_RADIUS = 130
/** From this many characters, the sun sinks into the margin to leave the height to the text. */
const LONG_TEXT_LENGTH = 150

/** A centred greeting above a rising sun in the accent colour. */
export function WelcomeTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['WelcomeFields']>): ReactElement {
  const { palette, height } = environment
  const isTextLong = fields.title.length + fields.message.length >= LONG_TEXT_LENGTH
  const sunHeight = isTextLong ? spacing.lg : height * 0.18
  const center = { centerX: tvLayout.width / 2, centerY: height - sunHeight + SUN_RADIUS }
  const clearance = sunHeight - spacing.md

  return (
    <>
      <Circle {...center} radius={center.centerY - 88} color={palette.tintFaint} />
      <Circle {...center} radius={SUN_RADIUS + spacing.xl} color={palette.tint} />
      <Circle {...center} radius={SUN_RADIUS} color={palette.fill} />
      <SafeArea environment={environment} style={{ alignItems: 'center' }}>
        <BrandedColumn
          environment={environment}
          width={TEXT_WIDTH}
          alignment="center"
          trailing={{ element: <View style={{ height: clearance }} />, height: clearance }}
          blocks={[
            {
              text: fields.eyebrow,
              role: 'eyebrow',
              sizeRange: [16, 20],
              color: palette.accentText,
            },
            {
              text: fields.title || 'Welcome',
              role: 'headline',
              sizeRange: [36, 84],
              color: palette.text,
              gap: spacing.xs,
            },
            {
              text: fields.message,
              role: 'body',
              sizeRange: [20, 26],
              color: palette.textSecondary,
              gap: spacing.sm,
            },
          ]}
        />
      </SafeArea>
    </>
  )
}
