import { spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Header } from '../components/Header'
import { IconCaption } from '../components/IconCaption'
import { ProblemView } from '../components/ProblemView'
import { Screen } from '../components/Screen'

interface BlockedViewProps {
  displayName: string
  isServerReachable: boolean
}

export function BlockedView({ displayName, isServerReachable }: BlockedViewProps): ReactElement {
  return (
    <Screen testID="blocked">
      <Header>
        <IconCaption icon="tv" text={displayName} />
      </Header>
      <ProblemView
        icon="pause-circle"
        headline={"This display's subscription is inactive.\nContact your administrator."}
        advice="Signage and presenting resume once it is renewed."
      />
      <View style={styles.footer}>
        {isServerReachable ? (
          <IconCaption icon="bell" text="Emergency alerts still appear on this display" />
        ) : (
          <IconCaption icon="bell-off" text="Offline · Alerts unavailable" />
        )}
        <IconCaption icon="refresh-cw" text="Checks again every 5 minutes" />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  footer: {
    height: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
