import { fontFamilies, radii, spacing, tvColors } from '@hallbeam/theme'
import { millisecondsInMinute } from 'date-fns/constants'
import { intervalToDuration } from 'date-fns/intervalToDuration'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { QrCode } from '../components/QrCode'
import { textStyles } from '../components/textStyles'
import { formatServerAddress } from './serverAddress'

const CODE_LIFETIME_MS = 10 * millisecondsInMinute
const CODE_LENGTH = 6
const QR_CODE_SIZE = 240

interface PairingCodeViewProps {
  serverUrl: string
  /** Null while a code is being requested. */
  code: string | null
  remainingMs: number
}

function formatCountdown(remainingMs: number): string {
  const end = Math.ceil(remainingMs / 1000) * 1000
  const { minutes = 0, seconds = 0 } = intervalToDuration({ start: 0, end })
  return `${minutes}:${String(seconds).padStart(2, '0')}`
}

export function PairingCodeView(props: PairingCodeViewProps): ReactElement {
  const { serverUrl, code } = props
  const remainingMs = code ? Math.max(0, Math.min(props.remainingMs, CODE_LIFETIME_MS)) : 0
  return (
    <View style={styles.columns}>
      <View style={styles.instructions}>
        <Text role="heading" style={textStyles.headline}>
          Pair this display
        </Text>
        <Text style={textStyles.body} numberOfLines={4}>
          Go to{' '}
          <Text style={textStyles.bodyStrong}>{formatServerAddress(serverUrl)}/dashboard</Text>,
          {'\n'}choose Add display and enter this code.
        </Text>
        <View style={styles.tiles} testID={code ? 'pairing-code' : undefined}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.tile, index === CODE_LENGTH / 2 && styles.groupStart]}>
              <Text style={styles.character}>{code?.[index]}</Text>
            </View>
          ))}
        </View>
        <View style={styles.countdown}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * remainingMs) / CODE_LIFETIME_MS}%` }]} />
          </View>
          <Text style={[styles.caption, textStyles.tabular]}>
            {code ? `New code in ${formatCountdown(remainingMs)}` : 'Getting a code…'}
          </Text>
        </View>
      </View>
      <View style={styles.scanColumn}>
        {code ? (
          <QrCode value={code} size={QR_CODE_SIZE} label="Pairing code to scan" />
        ) : (
          <View style={styles.emptyQrCode} />
        )}
        <Text style={styles.caption}>Or scan it in the dashboard</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  instructions: { width: 536, gap: spacing.xs },
  tiles: { flexDirection: 'row', gap: 10, marginTop: spacing.lg },
  tile: {
    flex: 1,
    height: 102,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: tvColors.surfaceRaised,
  },
  groupStart: { marginLeft: spacing.md },
  character: { fontFamily: fontFamilies.bold, fontSize: 60, lineHeight: 72, color: tvColors.text },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  track: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: tvColors.control },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: tvColors.accent },
  caption: { ...textStyles.caption, fontSize: 16 },
  scanColumn: { alignItems: 'center', gap: spacing.md },
  emptyQrCode: {
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    borderRadius: radii.card,
    backgroundColor: tvColors.surfaceRaised,
  },
})
