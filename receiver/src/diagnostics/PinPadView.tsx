import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Button } from '../components/Button'
import { FocusGroup } from '../components/focus'
import { Header } from '../components/Header'
import { IconCaption } from '../components/IconCaption'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'
import { isDigitKey, type DigitKey } from '../platform/remoteControl'
import { PIN_LENGTH } from './pinGate'

const KEY_SIZE = { width: 84, height: 68 }
const DIGIT_ROWS: DigitKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
]

export interface PinPadViewProps {
  digitCount: number
  isChecking: boolean
  problem: string | null
  onDigit(digit: DigitKey): void
  onDelete(): void
  onCancel(): void
}

export function PinPadView(props: PinPadViewProps): ReactElement {
  const { digitCount, problem, onDigit } = props
  const renderDigit = (digit: DigitKey): ReactElement => (
    <Button
      key={digit}
      label={digit}
      size={KEY_SIZE}
      labelStyle={styles.digit}
      hasPreferredFocus={digit === '1'}
      onPress={() => onDigit(digit)}
    />
  )
  return (
    <FocusGroup onBack={props.onCancel} onKey={(key) => isDigitKey(key) && onDigit(key)}>
      <Screen testID="pin-pad">
        <Header />
        <View style={styles.columns}>
          <View style={styles.prompt}>
            <Text role="heading" style={textStyles.headline}>
              Enter the admin PIN
            </Text>
            <Text style={textStyles.body}>It opens Diagnostics, and is set in the dashboard.</Text>
            <View style={styles.dots} aria-label={`${digitCount} digits entered`} role="status">
              {Array.from({ length: PIN_LENGTH }, (_, index) => (
                <View key={index} style={[styles.dot, index < digitCount && styles.dotFilled]} />
              ))}
            </View>
            <View role="alert" style={styles.problem}>
              {props.isChecking && <IconCaption icon="loader" text="Checking…" />}
              {problem && <IconCaption icon="alert-circle" color={tvColors.error} text={problem} />}
            </View>
          </View>
          <View>
            {DIGIT_ROWS.map((digits) => (
              <View key={digits[0]} style={styles.keyRow}>
                {digits.map(renderDigit)}
              </View>
            ))}
            <View style={styles.keyRow}>
              <Button
                label="Delete"
                icon="delete"
                isIconOnly
                size={KEY_SIZE}
                onPress={props.onDelete}
              />
              {renderDigit('0')}
              <Button label="Cancel" icon="x" isIconOnly size={KEY_SIZE} onPress={props.onCancel} />
            </View>
          </View>
        </View>
        <View style={styles.hint}>
          <IconCaption icon="corner-up-left" text="Press Back to cancel" />
        </View>
      </Screen>
    </FocusGroup>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  prompt: { width: 480, gap: spacing.xs },
  dots: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.lg },
  dot: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: tvColors.textSecondary,
  },
  dotFilled: { borderColor: tvColors.accent, backgroundColor: tvColors.accent },
  problem: { height: spacing.xl, justifyContent: 'flex-end' },
  keyRow: { flexDirection: 'row' },
  digit: { fontSize: 28, lineHeight: 34 },
  hint: { height: spacing.xxl, justifyContent: 'center' },
})
