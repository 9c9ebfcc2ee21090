import { getDirectionStyle } from '@hallbeam/signage-templates'
import { alertColors, fontFamilies, spacing } from '@hallbeam/theme'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, Text, View, type ViewStyle } from 'react-native'
import { Drift } from '../components/Drift'
import { useScreenMargins } from '../components/Screen'
import { textStyles } from '../components/textStyles'
import { AlertBand } from './AlertBand'
import type { Alert } from './alertRules'
import { formatAlertTime, getHeadlineFontSize, listTextBlocks } from './alertText'
import { PagedText } from './PagedText'

const HEADLINE_LINE_HEIGHT_RATIO = 1.2

interface DetailProps {
  label: string
  value: string
  style?: ViewStyle
}

function Detail({ label, value, style }: DetailProps): ReactElement {
  return (
    <View style={style}>
      <Text allowFontScaling={false} style={[textStyles.label, styles.detailLabel]}>
        {label}
      </Text>
      <Text allowFontScaling={false} style={styles.detailValue} numberOfLines={1}>
        {value}
      </Text>
    </View>
  )
}

export interface AlertScreenProps {
  alert: Alert
  alertIndex: number
  alertCount: number
  /** How many turns this alert has had; selects the page of a long text. */
  turnIndex: number
  nowMs: number
  timeZone: string | null
}

export function AlertScreen(props: AlertScreenProps): ReactElement {
  const { alert, alertIndex, alertCount, turnIndex, nowMs, timeZone } = props
  const { paddingHorizontal, paddingVertical } = useScreenMargins()
  const blocks = useMemo(() => listTextBlocks(alert), [alert])
  const fontSize = useMemo(() => getHeadlineFontSize(alert.headline, blocks), [alert, blocks])
  const headlineStyle = { fontSize, lineHeight: Math.round(fontSize * HEADLINE_LINE_HEIGHT_RATIO) }

  function renderFooter(pageIndex: number, pageCount: number): ReactElement {
    return (
      <View style={styles.footer}>
        <Detail label="Sent" value={formatAlertTime(alert.sentAt, nowMs, timeZone)} />
        {alert.expiresAt && (
          <Detail label="Until" value={formatAlertTime(alert.expiresAt, nowMs, timeZone)} />
        )}
        {alert.areas.length > 0 && (
          <Detail label="Areas" value={alert.areas.join(', ')} style={styles.areas} />
        )}
        {pageCount > 1 && (
          <Detail
            label="Page"
            value={`${pageIndex + 1} of ${pageCount}`}
            style={styles.pageNumber}
          />
        )}
      </View>
    )
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]} role="alert" testID="alert-overlay">
      <AlertBand alert={alert} alertIndex={alertIndex} alertCount={alertCount} />
      <Drift style={[styles.content, { paddingHorizontal, paddingBottom: paddingVertical }]}>
        <Text
          allowFontScaling={false}
          textBreakStrategy="balanced"
          style={[styles.headline, headlineStyle, getDirectionStyle(alert.headline)]}
        >
          {alert.headline.replace(/\s+/g, ' ')}
        </Text>
        <PagedText
          key={alert.id}
          blocks={blocks}
          turnIndex={turnIndex}
          renderFooter={renderFooter}
        />
      </Drift>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { backgroundColor: alertColors.background, overflow: 'hidden' },
  content: { flex: 1, paddingTop: spacing.lg },
  headline: { fontFamily: fontFamilies.bold, color: alertColors.text, letterSpacing: -0.5 },
  footer: {
    flexDirection: 'row',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: alertColors.border,
  },
  detailLabel: { color: alertColors.label },
  detailValue: {
    fontFamily: fontFamilies.semibold,
    fontSize: 21,
    lineHeight: 30,
    textAlign: 'left',
    color: alertColors.text,
  },
  areas: { flex: 1 },
  pageNumber: { marginLeft: 'auto', alignItems: 'flex-end' },
})
