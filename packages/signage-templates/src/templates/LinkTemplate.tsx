import type { Schemas } from '@hallbeam/api-client'
import { fontFamilies, lightColors, radii, spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { BrandedColumn } from '../components/BrandedColumn'
import { Circle } from '../components/Circle'
import { SafeArea } from '../components/SafeArea'
import { getFontSize } from '../text/textFitting'
import type { TemplateProps } from '../types'

const QR_CODE_SIZE = 248
const QUIET_ZONE = spacing.lg
const TEXT_WIDTH = 452
const ADDRESS_HEIGHT = 44
/** A longer address is not typed from a screen, so only its host is shown. */
const MAX_ADDRESS_LENGTH = 36
const ARC_RADIUS = 520
const ARC_RIGHT = 396

function getShortAddress(url: string): string {
  const address = url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '')
  return address.length > MAX_ADDRESS_LENGTH ? address.replace(/[/?#].*/, '') : address
}

/** A QR code on the accent colour, beside the invitation and the address. */
export function LinkTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['LinkFields']>): ReactElement {
  const { palette, height, components } = environment
  const arc = { centerX: ARC_RIGHT - ARC_RADIUS, centerY: height / 2 }
  const addressText = getShortAddress(fields.url)
  const fontSize = getFontSize(
    { text: addressText, role: 'label', sizeRange: [14, 20] },
    1,
    TEXT_WIDTH - 2 * spacing.lg,
  )
  const address = (
    <View style={[styles.address, { backgroundColor: palette.tint }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.addressText, { color: palette.accentText, fontSize }]}
      >
        {addressText}
      </Text>
    </View>
  )

  return (
    <>
      <Circle {...arc} radius={ARC_RADIUS + spacing.md} color={palette.tint} />
      <Circle {...arc} radius={ARC_RADIUS} color={palette.fill} />
      <SafeArea environment={environment} style={styles.columns}>
        <View style={styles.code}>
          <View style={styles.codeCard}>
            {fields.url ? (
              <components.QrCode value={fields.url} size={QR_CODE_SIZE} />
            ) : (
              <Text style={styles.hint}>Add a web address to show its QR code</Text>
            )}
          </View>
          <Text allowFontScaling={false} style={[styles.caption, { color: palette.onFill }]}>
            Scan with your camera
          </Text>
        </View>
        <BrandedColumn
          environment={environment}
          width={TEXT_WIDTH}
          trailing={
            fields.url ? { element: address, height: ADDRESS_HEIGHT + spacing.md } : undefined
          }
          blocks={[
            {
              text: fields.title || 'Find out more',
              role: 'headline',
              sizeRange: [28, 56],
              color: palette.text,
            },
            {
              text: fields.message,
              role: 'body',
              sizeRange: [20, 24],
              color: palette.textSecondary,
              gap: spacing.sm,
            },
          ]}
        />
      </SafeArea>
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  code: { alignItems: 'center', gap: spacing.sm },
  codeCard: {
    width: QR_CODE_SIZE + 2 * QUIET_ZONE,
    height: QR_CODE_SIZE + 2 * QUIET_ZONE,
    padding: QUIET_ZONE,
    justifyContent: 'center',
    borderRadius: radii.cardLarge,
    backgroundColor: lightColors.surface,
  },
  hint: {
    fontFamily: fontFamilies.regular,
    fontSize: 20,
    textAlign: 'center',
    color: lightColors.textSecondary,
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 20 },
  address: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    height: ADDRESS_HEIGHT,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  addressText: { fontFamily: fontFamilies.semibold },
})
