import { radii, spacing, tvColors } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Button } from '../components/Button'
import { ButtonRow } from '../components/ButtonRow'
import { ConfirmDialog } from '../components/ConfirmDialog'
import { FocusGroup } from '../components/focus'
import type { IconName } from '../components/Icon'
import { IconCaption } from '../components/IconCaption'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'
import type { RemoteKey } from '../platform/remoteControl'
import type { LogEntry } from '../telemetry/log'
import { DeviceCard, LogCard, WarningCard } from './DiagnosticsCards'
import type { DiagnosticsRow } from './diagnosticsRows'

const OUTCOME_STYLES: Record<ActionNotice['outcome'], { icon: IconName; color: string }> = {
  pending: { icon: 'loader', color: tvColors.textSecondary },
  success: { icon: 'check-circle', color: tvColors.success },
  failure: { icon: 'alert-circle', color: tvColors.error },
}

export interface ActionNotice {
  outcome: 'pending' | 'success' | 'failure'
  text: string
}

export interface DiagnosticsViewProps {
  rows: DiagnosticsRow[]
  logEntries: LogEntry[]
  warnings: string[]
  /** Set when this app is older. */
  requiredVersion: string | null
  notice: ActionNotice | null
  isConfirmingUnpair: boolean
  onResync(): void
  onSendLogs(): void
  onOpenSettings(): void
  onConfirmingUnpairChange(isConfirming: boolean): void
  onUnpair(): void
  onExit(): void
}

export function DiagnosticsView(props: DiagnosticsViewProps): ReactElement {
  const { warnings, requiredVersion, notice, onConfirmingUnpairChange } = props
  const [warningOffset, setWarningOffset] = useState(0)

  function pageWarnings(key: RemoteKey): void {
    if (key === 'down') setWarningOffset(warningOffset + 1)
    if (key === 'up') setWarningOffset(warningOffset + Math.max(0, warnings.length - 1))
  }

  return (
    <>
      <FocusGroup onBack={props.onExit} onKey={pageWarnings}>
        <Screen hasOvals={false} style={styles.screen} testID="diagnostics">
          <View style={styles.header}>
            <Text role="heading" style={textStyles.title}>
              Diagnostics
            </Text>
            <View role="status" style={styles.notice}>
              {notice && <IconCaption text={notice.text} {...OUTCOME_STYLES[notice.outcome]} />}
            </View>
            {requiredVersion && (
              <View style={styles.banner}>
                <IconCaption
                  icon="arrow-up-circle"
                  color={tvColors.warning}
                  text={`Update required: version ${requiredVersion} or later`}
                />
              </View>
            )}
          </View>
          <View style={styles.cards}>
            <DeviceCard rows={props.rows} />
            <View style={styles.sideColumn}>
              {warnings.length > 0 && (
                <WarningCard warnings={warnings} warningIndex={warningOffset % warnings.length} />
              )}
              <LogCard entries={props.logEntries} hasWarning={warnings.length > 0} />
            </View>
          </View>
          <ButtonRow>
            <Button
              label="Resync now"
              icon="refresh-cw"
              onPress={props.onResync}
              hasPreferredFocus
            />
            <Button label="Send logs" icon="send" onPress={props.onSendLogs} />
            <Button label="TV settings" icon="settings" onPress={props.onOpenSettings} />
            <Button
              label="Unpair"
              icon="log-out"
              isDestructive
              onPress={() => onConfirmingUnpairChange(true)}
            />
            <View style={styles.spacer} />
            <Button label="Exit" onPress={props.onExit} />
          </ButtonRow>
        </Screen>
      </FocusGroup>
      {props.isConfirmingUnpair && (
        <ConfirmDialog
          icon="log-out"
          title="Unpair this display?"
          message="It stops showing signage and emergency alerts, and its stored content is deleted. An administrator will need to pair it again."
          cancelLabel="Keep paired"
          confirmLabel="Unpair display"
          onCancel={() => onConfirmingUnpairChange(false)}
          onConfirm={props.onUnpair}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  screen: { gap: spacing.md },
  header: { height: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  notice: { flex: 1, flexDirection: 'row' },
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tvColors.warningSurface,
  },
  cards: { flex: 1, flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  sideColumn: { flex: 1, gap: spacing.md },
  spacer: { flex: 1 },
})
