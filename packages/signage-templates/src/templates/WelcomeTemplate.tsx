import type { Schemas } from '@hallbeam/api-client'
import { spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { BrandedColumn } from '../components/BrandedColumn'
import { Circle } from '../components/Circle'
import { SafeArea } from '../components/SafeArea'
import type { TemplateProps } from '../types'

const TEXT_WIDTH = 740
const CENTER_X = tvLayout.width / 2

/** A centred greeting in front of rising arcs. */
export function WelcomeTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['WelcomeFields']>): ReactElement {
  const { palette, height } = environment

  return (
    <>
      <Circle centerX={CENTER_X} centerY={740} radius={650} color={palette.tintFaint} />
      <Circle centerX={CENTER_X} centerY={height / 2 + 480} radius={500} color={palette.tint} />
      <Circle centerX={CENTER_X} centerY={height + 150} radius={176} color={palette.fill} />
      <SafeArea environment={environment} style={{ alignItems: 'center' }}>
        <BrandedColumn
          environment={environment}
          width={TEXT_WIDTH}
          alignment="center"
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
              gap: spacing.md,
            },
          ]}
        />
      </SafeArea>
    </>
  )
}
