import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { IconCaption } from '../components/IconCaption'
import { QrCode } from '../components/QrCode'
import { Scrim } from '../components/Scrim'
import { textStyles } from '../components/textStyles'
import type { ConnectionInfo } from './connectionInfo'

interface ConnectionDetailsViewProps {
  info: ConnectionInfo
  isServerReachable: boolean
}

export function ConnectionDetailsView(props: ConnectionDetailsViewProps): ReactElement {
  const { info, isServerReachable } = props
  return (
    <Scrim>
      <View role="dialog" aria-label="Connection details" style={styles.card}>
        <View style={styles.details}>
          <Text role="heading" style={textStyles.title}>
            {info.code ? 'Present on this display' : 'Presenting is off here'}
          </Text>
          {info.code && <Field label="Go to" value={info.address} />}
          <Field label="Display" value={info.connectionName} />
          {info.wifiName && <Field label="Wi-Fi" value={info.wifiName} />}
          {!isServerReachable && (
            <IconCaption
              icon="bell-off"
              color={tvColors.warning}
              text="Offline · Alerts unavailable"
            />
          )}
        </View>
        {info.code && (
          <View style={styles.scanColumn}>
            <QrCode value={info.presenterUrl} size={192} label="Scan to present" />
            <Text style={[textStyles.label, styles.codeLabel]}>Code</Text>
            <Text style={[textStyles.code, styles.code]} testID="mirroring-code">
              {info.code}
            </Text>
          </View>
        )}
      </View>
    </Scrim>
  )
}

function Field({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.field}>
      <Text style={textStyles.label}>{label}</Text>
      <Text style={[textStyles.bodyStrong, styles.value]} numberOfLines={3}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    width: 720,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.cardLarge,
    backgroundColor: tvColors.surface,
  },
  details: { flex: 1, gap: spacing.md },
  field: { gap: spacing.xxs },
  value: { fontSize: 24, lineHeight: 30 },
  scanColumn: { alignItems: 'center' },
  codeLabel: { marginTop: spacing.md },
  code: { fontSize: 60, lineHeight: 68 },
})
