import type { Palette } from '@hallbeam/theme'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

export interface FieldProps {
  label: string
  help?: string
  error?: string | null
}

export function getBorderColor(hasError: boolean, isFocused: boolean): keyof Palette {
  if (hasError) return 'error'
  return isFocused ? 'accent' : 'borderControl'
}

/** The visible label is hidden from screen readers, which read the input's own. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, help, error, children } = props
  const note = error ?? help
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error)
  }, [error])

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText variant="caption" color={error ? 'error' : 'textSecondary'}>
          {note}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 } })
