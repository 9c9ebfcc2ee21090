import { radii, spacing, tvColors } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, Text, TextInput, View } from 'react-native'
import { Button } from '../components/Button'
import { ButtonRow } from '../components/ButtonRow'
import { FocusGroup } from '../components/focus'
import { Header } from '../components/Header'
import { IconCaption } from '../components/IconCaption'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'

const MAXIMUM_ADDRESS_LENGTH = 255

export interface ServerAddressViewProps {
  initialAddress: string
  problem: string | null
  onSubmit(address: string): void
  /** Absent while the display has no address to go back to. */
  onCancel?(): void
}

/** The form sits in the upper half, which the on-screen keyboard leaves visible. */
export function ServerAddressView(props: ServerAddressViewProps): ReactElement {
  const { problem, onSubmit, onCancel } = props
  const [address, setAddress] = useState(props.initialAddress)
  const [hasFocus, setHasFocus] = useState(false)
  return (
    <FocusGroup onBack={onCancel}>
      <Screen>
        <Header />
        <View style={styles.form}>
          <Text role="heading" style={textStyles.title}>
            Where is your Hallbeam server?
          </Text>
          <Text style={textStyles.body}>Enter the address of your organization's dashboard.</Text>
          <Text style={[textStyles.label, styles.label]}>Server address</Text>
          <TextInput
            aria-label="Server address"
            value={address}
            onChangeText={setAddress}
            onSubmitEditing={() => onSubmit(address)}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            disableFullscreenUI
            inputMode="url"
            enterKeyHint="go"
            maxLength={MAXIMUM_ADDRESS_LENGTH}
            placeholder="present.example.edu"
            placeholderTextColor={tvColors.textSecondary}
            selectionColor={tvColors.accent}
            style={[textStyles.bodyStrong, styles.input, hasFocus && styles.inputFocused]}
          />
          <View role="alert" style={styles.problem}>
            {problem && <IconCaption icon="alert-circle" color={tvColors.error} text={problem} />}
          </View>
          <ButtonRow>
            <Button label="Connect" icon="arrow-right" onPress={() => onSubmit(address)} />
            {onCancel && <Button label="Cancel" onPress={onCancel} />}
          </ButtonRow>
        </View>
      </Screen>
    </FocusGroup>
  )
}

const styles = StyleSheet.create({
  form: { width: 600, marginTop: spacing.md, gap: spacing.xs },
  label: { marginTop: spacing.xs },
  input: {
    height: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: tvColors.border,
    borderRadius: radii.control,
    backgroundColor: tvColors.surfaceRaised,
  },
  inputFocused: { borderColor: tvColors.accent },
  problem: { minHeight: spacing.xl },
})
