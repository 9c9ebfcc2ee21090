import type { Notice } from '@hallbeam/mirror-protocol/sender'
import { spacing } from '@hallbeam/theme'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconBadge } from './Icon'

type HeadingProps = Pick<Notice, 'title' | 'message'> & Partial<Notice>

/** A heading with an icon reports a change of state, so a screen reader announces it. */
export function Heading({ icon, tone, title, message }: HeadingProps): ReactElement {
  useEffect(() => {
    if (icon) AccessibilityInfo.announceForAccessibility(`${title}. ${message}`)
  }, [icon, title, message])

  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.badge}>
          <IconBadge name={icon} tone={tone} diameter={68} />
        </View>
      )}
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  badge: { alignItems: 'center', marginBottom: spacing.xs },
  text: { textAlign: 'center' },
})
