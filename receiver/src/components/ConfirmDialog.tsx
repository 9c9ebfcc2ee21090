import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { FocusGroup } from './focus'
import type { IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { Scrim } from './Scrim'
import { textStyles } from './textStyles'

interface ConfirmDialogProps {
  icon: IconName
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  onConfirm(): void
  onCancel(): void
}

/** Confirms a destructive action. Focus starts on the harmless choice, and Back cancels. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  return (
    <FocusGroup onBack={props.onCancel}>
      <Scrim>
        <View role="alertdialog" aria-label={props.title} style={styles.card}>
          <View style={styles.header}>
            <IconBadge name={props.icon} color={tvColors.error} />
            <Text style={[textStyles.title, styles.title]} numberOfLines={2}>
              {props.title}
            </Text>
          </View>
          <Text style={[textStyles.body, styles.message]}>{props.message}</Text>
          <ButtonRow>
            <Button label={props.cancelLabel} onPress={props.onCancel} hasPreferredFocus />
            <Button label={props.confirmLabel} onPress={props.onConfirm} isDestructive />
          </ButtonRow>
        </View>
      </Scrim>
    </FocusGroup>
  )
}

const styles = StyleSheet.create({
  card: {
    width: 540,
    padding: spacing.xl,
    gap: spacing.md,
    borderRadius: radii.cardLarge,
    backgroundColor: tvColors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  message: { marginBottom: spacing.xs },
})
