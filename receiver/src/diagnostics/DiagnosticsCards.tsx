import { radii, spacing, tvColors } from '@hallbeam/theme'
import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Icon } from '../components/Icon'
import { StatusDot } from '../components/StatusDot'
import { textStyles } from '../components/textStyles'
import type { LogEntry } from '../telemetry/log'
import type { DiagnosticsRow } from './diagnosticsRows'

const ROW_HEIGHT = 34
const LOG_LINE_HEIGHT = 30
const LOG_LINE_COUNT = { alone: 10, withWarning: 5 }
const LEVEL_COLORS = { info: tvColors.text, warn: tvColors.warning, error: tvColors.error }

export function DeviceCard({ rows }: { rows: DiagnosticsRow[] }): ReactElement {
  return (
    <View style={[styles.card, styles.deviceCard]}>
      <Text style={[textStyles.label, styles.heading]}>This display</Text>
      {rows.map(({ label, value, tone }) => (
        <View key={label} style={styles.row}>
          <StatusDot tone={tone} />
          <Text style={textStyles.caption}>{label}</Text>
          <Text style={styles.value} numberOfLines={1}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  )
}

interface LogCardProps {
  entries: LogEntry[]
  hasWarning: boolean
}

export function LogCard({ entries, hasWarning }: LogCardProps): ReactElement {
  const lineCount = LOG_LINE_COUNT[hasWarning ? 'withWarning' : 'alone']
  return (
    <View style={[styles.card, styles.logCard]}>
      <Text style={[textStyles.label, styles.heading]}>Recent log</Text>
      {entries
        .slice(-lineCount)
        .reverse()
        .map(({ loggedAtMs, level, message }, index) => (
          <View key={index} style={styles.logLine}>
            <Text style={[styles.logText, textStyles.tabular]}>
              {format(loggedAtMs, 'HH:mm:ss')}
            </Text>
            <Text
              style={[styles.logText, styles.message, { color: LEVEL_COLORS[level] }]}
              numberOfLines={1}
            >
              {message}
            </Text>
          </View>
        ))}
    </View>
  )
}

interface WarningCardProps {
  warnings: string[]
  warningIndex: number
}

export function WarningCard({ warnings, warningIndex }: WarningCardProps): ReactElement {
  return (
    <View role="status" style={[styles.card, styles.warningCard]}>
      <View style={styles.warningHeading}>
        <Icon name="alert-triangle" size={14} color={tvColors.warning} />
        <Text style={[textStyles.label, styles.warningLabel]}>
          {warnings.length > 1 ? `Warning ${warningIndex + 1} of ${warnings.length}` : 'Warning'}
        </Text>
        {warnings.length > 1 && <Text style={styles.hint}>Press Down for the next</Text>}
      </View>
      <Text style={[styles.logText, styles.warningText]} numberOfLines={5}>
        {warnings[warningIndex]}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tvColors.surface,
    overflow: 'hidden',
  },
  deviceCard: { width: 460 },
  logCard: { flex: 1 },
  heading: { marginTop: 2, marginBottom: spacing.sm },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: tvColors.border,
  },
  value: { ...textStyles.caption, flex: 1, textAlign: 'right', color: tvColors.text },
  logLine: { height: LOG_LINE_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logText: { ...textStyles.caption, fontSize: 14, lineHeight: 19 },
  message: { flex: 1 },
  warningCard: { height: 140, gap: spacing.xs, backgroundColor: tvColors.warningSurface },
  warningHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  warningLabel: { flex: 1, color: tvColors.warning },
  warningText: { color: tvColors.text },
  hint: { ...textStyles.caption, fontSize: 12, lineHeight: 16, color: tvColors.warning },
})
