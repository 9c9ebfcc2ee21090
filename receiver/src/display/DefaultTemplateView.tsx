import {
  findTextScale,
  formatInTimeZone,
  getFontSize,
  type TextBlock,
} from '@hallbeam/signage-templates'
import { fontFamilies, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Header } from '../components/Header'
import { Icon } from '../components/Icon'
import { QrCode } from '../components/QrCode'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'

const NAME_BOX = { width: 660, height: 150 }
const NAME_LINE_HEIGHT_RATIO = 1.16
/** The words after the last digit. Other locales put spaces before or inside the time. */
const DAY_PERIOD_PATTERN = /\s([a-z][a-z.\s]*)$/i

export interface DefaultTemplateViewProps {
  name: string
  location: string
  nowMs: number
  timeZone: string | null
  /** Null while this display accepts no presenters. */
  presenterUrl: string | null
  hasFooter: boolean
}

function getNameFontSize(name: string): number {
  const block: TextBlock = { text: name, role: 'headline', sizeRange: [36, 96] }
  return getFontSize(block, findTextScale([{ blocks: [block], ...NAME_BOX }]), NAME_BOX.width)
}

export function DefaultTemplateView(props: DefaultTemplateViewProps): ReactElement {
  const { name, location, nowMs, timeZone, presenterUrl } = props
  const [time, dayPeriod] = formatInTimeZone(nowMs, 'time', timeZone).split(DAY_PERIOD_PATTERN)
  const fontSize = getNameFontSize(name)
  const lineHeight = Math.round(fontSize * NAME_LINE_HEIGHT_RATIO)

  return (
    <Screen style={styles.screen} testID="default-template">
      <View style={styles.top}>
        <Header />
        <View style={styles.clock} testID="clock">
          <Text style={styles.time}>
            {time}
            {dayPeriod && <Text style={styles.dayPeriod}> {dayPeriod}</Text>}
          </Text>
          <Text style={textStyles.body}>{formatInTimeZone(nowMs, 'date', timeZone)}</Text>
        </View>
      </View>
      <View style={styles.bottom}>
        <View style={styles.room}>
          {location !== '' && (
            <Text style={[textStyles.label, styles.location]} numberOfLines={2}>
              {location}
            </Text>
          )}
          <Text role="heading" style={[textStyles.headline, { fontSize, lineHeight }]}>
            {name}
          </Text>
          {presenterUrl && (
            <View style={styles.status}>
              <Icon name="monitor" size={26} color={tvColors.success} />
              <Text style={styles.statusText}>Ready to present</Text>
              {!props.hasFooter && <Text style={textStyles.body}>· Press OK for the code</Text>}
            </View>
          )}
        </View>
        {presenterUrl && (
          <View style={styles.scanColumn}>
            <QrCode value={presenterUrl} size={144} label="Scan to present" />
            <Text style={textStyles.caption}>Scan to present</Text>
          </View>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'space-between' },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  clock: { alignItems: 'flex-end' },
  time: { ...textStyles.headline, fontSize: 64, lineHeight: 78 },
  dayPeriod: { fontSize: 24, color: tvColors.textSecondary },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  room: { width: NAME_BOX.width, gap: spacing.xxs },
  location: { fontSize: 14, lineHeight: 20, color: tvColors.accent },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxs },
  statusText: {
    ...textStyles.bodyStrong,
    fontFamily: fontFamilies.regular,
    fontSize: 24,
    lineHeight: 32,
  },
  scanColumn: { alignItems: 'center', gap: spacing.xs },
})
