import type { Schemas } from '@hallbeam/api-client'
import { spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { BrandedColumn } from '../components/BrandedColumn'
import { Circle } from '../components/Circle'
import { SafeArea } from '../components/SafeArea'
import type { TemplateEnvironment, TemplateProps } from '../types'

const PHOTO_RADIUS = 560
/** From this many characters, the photo gives width to the text. */
const LONG_TEXT_LENGTH = 260
const PHOTO_LEFT = { shortText: 540, longText: 660 }
const TEXT_WIDTH_WITHOUT_PHOTO = { shortText: 560, longText: 690 }

interface PhotoProps {
  uri: string
  left: number
  environment: TemplateEnvironment
}

function Photo({ uri, left, environment }: PhotoProps): ReactElement {
  const { palette, height, components } = environment
  const geometry = { centerX: left + PHOTO_RADIUS, centerY: height / 2, color: palette.tint }

  return (
    <>
      <Circle {...geometry} radius={PHOTO_RADIUS + spacing.md} />
      <Circle {...geometry} radius={PHOTO_RADIUS}>
        <View style={{ top: PHOTO_RADIUS - height / 2, width: tvLayout.width - left, height }}>
          <components.Image uri={uri} fit="cover" />
        </View>
      </Circle>
    </>
  )
}

/** Text on the left; on the right, the photo behind a curved edge or else arcs in the accent. */
export function AnnouncementTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['AnnouncementFields']>): ReactElement {
  const { palette, height, getMediaUri } = environment
  const photoUri = fields.photoMediaId && getMediaUri(fields.photoMediaId)
  const lengthClass =
    fields.title.length + fields.body.length < LONG_TEXT_LENGTH ? 'shortText' : 'longText'
  const photoLeft = PHOTO_LEFT[lengthClass]
  const widthBesidePhoto = photoLeft - tvLayout.marginHorizontal - spacing.xxl
  const corner = { centerX: tvLayout.width + 20, centerY: height + 10 }

  return (
    <>
      {photoUri ? (
        <Photo uri={photoUri} left={photoLeft} environment={environment} />
      ) : (
        <>
          <Circle {...corner} radius={470} color={palette.tintFaint} />
          <Circle {...corner} radius={340} color={palette.tint} />
          <Circle {...corner} radius={210} color={palette.fill} />
        </>
      )}
      <SafeArea environment={environment}>
        <BrandedColumn
          environment={environment}
          width={photoUri ? widthBesidePhoto : TEXT_WIDTH_WITHOUT_PHOTO[lengthClass]}
          blocks={[
            {
              text: fields.eyebrow,
              role: 'eyebrow',
              sizeRange: [14, 18],
              color: palette.accentText,
            },
            {
              text: fields.title || (fields.body ? '' : 'Announcement'),
              role: 'headline',
              sizeRange: [28, 62],
              color: palette.text,
              gap: spacing.xs,
            },
            {
              text: fields.body,
              role: 'body',
              sizeRange: [20, 25],
              color: palette.textSecondary,
              gap: spacing.sm,
            },
          ]}
        />
      </SafeArea>
    </>
  )
}
