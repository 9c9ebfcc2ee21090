import { MIRRORING_CODE_LENGTH } from '@hallbeam/mirror-protocol'
import { sanitizeCode } from '@hallbeam/mirror-protocol/sender'
import { radii, spacing } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, TextInput, View } from 'react-native'
import { AppText } from '../components/AppText'
import { Field, getBorderColor } from '../components/Field'
import { usePalette } from '../theme/usePalette'

interface CodeFieldProps {
  code: string
  error: string | null
  onChange(code: string): void
}

/** One real input over separate cells, so that pasting and screen readers work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const palette = usePalette()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(code.length, MIRRORING_CODE_LENGTH - 1) : -1

  function changeText(text: string): void {
    const nextCode = sanitizeCode(text)
    onChange(nextCode)
    // The number pad of iOS has no key that closes it, and it can cover the button.
    if (nextCode.length === MIRRORING_CODE_LENGTH) Keyboard.dismiss()
  }

  return (
    <Field label="Code" error={error}>
      <View style={styles.cells}>
        {Array.from({ length: MIRRORING_CODE_LENGTH }, (_, index) => {
          const isActive = index === activeIndex
          const borderColor = palette[getBorderColor(Boolean(error), isActive)]
          return (
            <View
              key={index}
              aria-hidden
              style={[styles.cell, { borderColor, borderWidth: isActive ? 2 : 1 }]}
            >
              <AppText variant="figure" style={styles.digit}>
                {code[index]}
              </AppText>
            </View>
          )
        })}
        <TextInput
          aria-label="Code"
          value={code}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          caretHidden
          disableFullscreenUI
          selection={{ start: code.length, end: code.length }}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 68,
    borderRadius: radii.control,
  },
  digit: { fontSize: 30, lineHeight: 38 },
  // iOS sends neither touches nor VoiceOver's focus to a view whose opacity is under 0.01.
  input: { color: 'transparent', opacity: 0.02 },
})
