import { lightColors, radii, spacing } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TemplateEnvironment } from '../types'
import { TextStack, type TextAlignment } from './TextStack'

export const BRAND_MARK_HEIGHT = 44
const LOGO_HEIGHT = BRAND_MARK_HEIGHT - 2 * spacing.xxs
const MAX_LOGO_WIDTH = 170
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const

interface BrandMarkProps {
  environment: TemplateEnvironment
  width: number
  alignment?: TextAlignment
}

/** The organization's logo, or its name if it has none. */
export function BrandMark({ environment, width, alignment }: BrandMarkProps): ReactElement {
  const { branding, palette, getMediaUri, components } = environment
  const logoUri = branding.logoMediaId && getMediaUri(branding.logoMediaId)
  const [aspectRatio, setAspectRatio] = useState(1)
  const logoWidth = Math.min(MAX_LOGO_WIDTH, LOGO_HEIGHT * aspectRatio)

  return (
    <View style={[styles.frame, { width, alignItems: FLEX_ALIGNMENTS[alignment ?? 'left'] }]}>
      {logoUri ? (
        <View style={palette.isDark && styles.plate}>
          <View style={{ width: logoWidth, height: LOGO_HEIGHT }}>
            <components.Image
              uri={logoUri}
              fit="contain"
              onLoad={(size) => setAspectRatio(size.width / size.height || 1)}
            />
          </View>
        </View>
      ) : (
        <TextStack
          width={width}
          maxHeight={BRAND_MARK_HEIGHT}
          alignment={alignment}
          blocks={[
            {
              text: branding.organizationName,
              role: 'headline',
              sizeRange: [14, 18],
              color: palette.textSecondary,
            },
          ]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { height: BRAND_MARK_HEIGHT, justifyContent: 'center' },
  // Most logos are drawn for a light background.
  plate: {
    backgroundColor: lightColors.surface,
    borderRadius: radii.control,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
})
