import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { Sender } from '../../../modules/mirror-receiver'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { FocusGroup } from '../../components/focus'
import { IconBadge } from '../../components/IconBadge'
import { useScreenMargins } from '../../components/Screen'
import { textStyles } from '../../components/textStyles'
import { getSenderIcon } from './senderIcon'

const SHADOW_ALPHA_HEX = '59'

interface PresentPromptProps {
  sender: Sender
  remainingSeconds: number
  onAnswer(isAccepted: boolean): void
}

/** Asks for a takeover or an approval, in a corner so that the lesson stays visible. */
export function PresentPrompt({
  sender,
  remainingSeconds,
  onAnswer,
}: PresentPromptProps): ReactElement {
  const margins = useScreenMargins()
  return (
    <FocusGroup onBack={() => onAnswer(false)}>
      <View style={[StyleSheet.absoluteFill, styles.area, margins]}>
        <View role="alertdialog" aria-label={`${sender.name} wants to present`} style={styles.card}>
          <View style={styles.header}>
            <IconBadge name={getSenderIcon(sender.platform)} />
            <Text style={[textStyles.subtitle, styles.title]}>
              {`${sender.name} \nwants to present`}
            </Text>
          </View>
          <View style={styles.actions}>
            <ButtonRow>
              <Button label="Accept" onPress={() => onAnswer(true)} hasPreferredFocus />
              <Button label="Ignore" onPress={() => onAnswer(false)} />
            </ButtonRow>
            <Text style={[textStyles.caption, textStyles.tabular]}>
              {`Ignored in ${remainingSeconds} s`}
            </Text>
          </View>
        </View>
      </View>
    </FocusGroup>
  )
}

const styles = StyleSheet.create({
  area: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  card: {
    width: 420,
    marginRight: spacing.lg,
    padding: spacing.lg,
    gap: spacing.lg,
    borderWidth: 1,
    borderColor: tvColors.border,
    borderRadius: radii.cardLarge,
    backgroundColor: tvColors.background,
    boxShadow: `0 8px 28px ${tvColors.letterbox}${SHADOW_ALPHA_HEX}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
