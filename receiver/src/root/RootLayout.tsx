import { tvColors } from '@hallbeam/theme'
import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { AlertOverlay } from '../alerts/AlertOverlay'
import { Canvas } from '../components/Canvas'
import { InputScope } from '../components/focus'
import { useAreFontsSettled } from '../components/fonts'
import { StartupView } from '../startup/StartupView'
import { PlainAlert } from './PlainAlert'
import { useReceiver } from './receiverContext'
import { RecoveryBoundary } from './RecoveryBoundary'

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'none',
  contentStyle: { backgroundColor: tvColors.background },
} as const

/** The alert overlay is a sibling of the navigator, so no screen covers it or takes it down. */
export function RootLayout(): ReactElement | null {
  const { core, features } = useReceiver()
  const isAlerting = useStore(core.displayStateStore, ({ state }) => state === 'alerting')
  if (!useAreFontsSettled()) return null
  return (
    <Canvas>
      <StatusBar hidden />
      <InputScope isEnabled={!isAlerting}>
        <RecoveryBoundary name="the screens" fallback={<StartupView isRetrying={false} />}>
          <Navigator />
        </RecoveryBoundary>
      </InputScope>
      <RecoveryBoundary name="the alert overlay" fallback={<PlainAlert />}>
        <AlertOverlay feature={features.alerts} />
      </RecoveryBoundary>
    </Canvas>
  )
}

/** When a guard turns false, the router leaves its screens for the first one that is allowed. */
function Navigator(): ReactElement {
  const { core, phaseStore, subscriptionStore, pairingController } = useReceiver()
  const phase = useStore(phaseStore, (state) => state.phase)
  const hasResponse = useStore(core.syncStore, (sync) => sync.response !== null)
  const isSubscriptionSettled = useStore(subscriptionStore, (state) => state.isSettled)
  const hasServer = useStore(pairingController.store, (state) => state.serverUrl !== null)
  const isServerManaged = useStore(pairingController.store, (state) => state.isServerManaged)
  const isUnpaired = phase === 'unpaired'
  const isReady = phase === 'paired' && hasResponse && isSubscriptionSettled

  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={!isUnpaired && !isReady}>
        <Stack.Screen name="index" />
      </Stack.Protected>
      <Stack.Protected guard={isUnpaired && hasServer}>
        <Stack.Screen name="pairing" />
      </Stack.Protected>
      <Stack.Protected guard={isUnpaired && !isServerManaged}>
        <Stack.Screen name="server-address" />
      </Stack.Protected>
      <Stack.Protected guard={isReady}>
        <Stack.Screen name="display" />
        {/* A transparent modal leaves the stream's and the signage's native views attached. */}
        <Stack.Screen name="diagnostics" options={{ presentation: 'transparentModal' }} />
      </Stack.Protected>
    </Stack>
  )
}
