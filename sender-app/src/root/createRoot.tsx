import { ExpoRoot } from 'expo-router'
import type { ComponentType } from 'react'
import type { Services } from '../platform/services'
import { AppContext, createAppModel } from './appContext'

export function createRoot(services: Services): ComponentType {
  const model = createAppModel(services)
  const routes = require.context('../../app')
  return function Root() {
    return (
      <AppContext value={model}>
        <ExpoRoot context={routes} />
      </AppContext>
    )
  }
}
