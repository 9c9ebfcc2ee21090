import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useNearbyScan } from '../discovery/useNearbyScan'
import { useAppFonts } from '../theme/useAppFonts'
import { usePalette } from '../theme/usePalette'
import { WelcomeScreen } from '../welcome/WelcomeScreen'
import { useAppModel } from './appContext'

void SplashScreen.preventAutoHideAsync()

export function RootLayout(): ReactElement | null {
  const { preferencesStore, settingsStore, sender } = useAppModel()
  const hasSeenWelcome = useStore(settingsStore, (settings) => settings.hasSeenWelcome)
  const isIdle = useStore(sender.store, (state) => state.phase === 'idle')
  const palette = usePalette()
  const [areStoresLoaded, setAreStoresLoaded] = useState(false)
  const isReady = useAppFonts() && areStoresLoaded

  useNearbyScan(hasSeenWelcome)
  useEffect(() => {
    void Promise.all([preferencesStore.loaded, settingsStore.loaded]).then(() =>
      setAreStoresLoaded(true),
    )
  }, [preferencesStore, settingsStore])
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync()
  }, [isReady])

  if (!isReady) return null
  const contentStyle = { backgroundColor: palette.backgroundWarm }
  return (
    <>
      <StatusBar style="auto" />
      {/* Not a route, so that a link which opened the app for the first time is kept. */}
      {hasSeenWelcome ? (
        <Stack screenOptions={{ headerShown: false, gestureEnabled: isIdle, contentStyle }} />
      ) : (
        <WelcomeScreen onContinue={() => settingsStore.setState({ hasSeenWelcome: true })} />
      )}
    </>
  )
}
