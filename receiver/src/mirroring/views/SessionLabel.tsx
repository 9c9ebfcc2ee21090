import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { Sender } from '../../../modules/mirror-receiver'
import type { IconName } from '../../components/Icon'
import { IconBadge } from '../../components/IconBadge'
import { useScreenMargins } from '../../components/Screen'
import { textStyles } from '../../components/textStyles'
import { getSenderIcon } from './senderIcon'

interface SessionLabelProps {
  sender: Sender
  /** True for the first seconds of a session, when the label names the presenter. */
  isStarting: boolean
  isPaused: boolean
  isInterrupted: boolean
}

interface LabelContent {
  icon: IconName
  iconColor?: string
  text: string
}

/** A banner in the corner, clear of slide titles. It draws nothing while the session simply runs. */
export function SessionLabel(props: SessionLabelProps): ReactElement | null {
  const margins = useScreenMargins()
  const content = getContent(props)
  if (!content) return null
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, margins]}>
      <View role="status" style={styles.pill}>
        <IconBadge name={content.icon} color={content.iconColor} size={40} />
        <Text style={[textStyles.bodyStrong, styles.text]} numberOfLines={1} ellipsizeMode="middle">
          {content.text}
        </Text>
      </View>
    </View>
  )
}

function getContent(props: SessionLabelProps): LabelContent | null {
  const { name, platform } = props.sender
  if (props.isInterrupted) {
    return { icon: 'wifi-off', iconColor: tvColors.warning, text: `Reconnecting to ${name}…` }
  }
  if (props.isStarting) return { icon: getSenderIcon(platform), text: `${name} is presenting` }
  return props.isPaused ? { icon: 'pause', text: 'Paused' } : null
}

const styles = StyleSheet.create({
  area: { alignItems: 'flex-start', justifyContent: 'flex-end', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    marginLeft: spacing.lg,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: tvColors.border,
    borderRadius: radii.pill,
    backgroundColor: tvColors.background,
  },
  text: { flexShrink: 1 },
})
