import { spacing, tvColors, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Drift } from '../components/Drift'
import { Icon } from '../components/Icon'
import { useScreenMargins } from '../components/Screen'
import { textStyles } from '../components/textStyles'
import type { ConnectionInfo } from './connectionInfo'

/** The characters that fit on one line at full size, with and without the offline notice. */
const CHARACTER_CAPACITY = { online: 50, offline: 42 }

interface FooterProps {
  info: ConnectionInfo
  isServerReachable: boolean
}

export function Footer({ info, isServerReachable }: FooterProps): ReactElement {
  const { paddingHorizontal } = useScreenMargins()
  const fields = [
    { label: 'Present at', value: info.code && info.address },
    { label: 'Display', value: info.connectionName },
    { label: 'Wi-Fi', value: info.wifiName },
  ].filter(({ value }) => value)
  const characterCount = fields.map(({ value }) => value).join('').length
  const isCompact = characterCount > CHARACTER_CAPACITY[isServerReachable ? 'online' : 'offline']

  return (
    <View style={styles.footer} testID="footer">
      <Drift style={[styles.content, { paddingHorizontal }]}>
        <View style={[styles.fields, isCompact && styles.fieldsCompact]}>
          {fields.map(({ label, value }) => (
            <View key={label} style={styles.field}>
              <Text style={textStyles.label} numberOfLines={1}>
                {label}
              </Text>
              <Text
                style={[textStyles.bodyStrong, isCompact && styles.valueCompact]}
                numberOfLines={3}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
        {!isServerReachable && (
          <View role="status" style={styles.offline}>
            <Icon name="bell-off" color={tvColors.warning} />
            <Text style={styles.offlineText}>Offline{'\n'}Alerts unavailable</Text>
          </View>
        )}
        {info.code && (
          <View style={styles.code}>
            <Text style={textStyles.label}>Code</Text>
            <Text style={textStyles.code} testID="mirroring-code">
              {info.code}
            </Text>
          </View>
        )}
      </Drift>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { height: tvLayout.footerHeight, backgroundColor: tvColors.footer },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  fields: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  fieldsCompact: { gap: spacing.md },
  field: { flexShrink: 1, gap: 2 },
  valueCompact: { fontSize: 14, lineHeight: 16 },
  offline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
  offlineText: { ...textStyles.control, fontSize: 12, lineHeight: 16, color: tvColors.warning },
  code: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
