import { radii, tvColors } from '@hallbeam/theme'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

const QUIET_ZONE_RATIO = 0.125

interface QrCodeProps {
  value: string
  /** The side of the whole card, quiet zone included. */
  size: number
  label: string
}

/** Memoized because its parents re-render every second and encoding is slow on a TV. */
export const QrCode = memo(function QrCode({ value, size, label }: QrCodeProps): ReactElement {
  const padding = Math.round(size * QUIET_ZONE_RATIO)
  return (
    <View role="img" aria-label={label} style={[styles.card, { padding }]}>
      <QRCode
        value={value}
        // A screen shows no damage, and less redundancy makes the modules larger.
        ecl="L"
        size={size - 2 * padding}
        color={tvColors.background}
        backgroundColor={tvColors.text}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: tvColors.text },
})
