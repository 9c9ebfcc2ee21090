import { ExpoRoot } from 'expo-router'
import type { ComponentType } from 'react'
import { RemoteControlContext } from '../components/focus'
import type { CoreServices } from './coreServices'
import { createFeatures, type FeaturePlatforms } from './features'
import { createReceiver } from './receiver'
import { ReceiverContext } from './receiverContext'

const routeModules = require.context('../../app')

export type ReceiverServices = CoreServices & FeaturePlatforms

/** Starts the receiver at once, because after a boot the service can run it with no activity. */
export function createRoot(services: ReceiverServices): ComponentType {
  const receiver = createReceiver(services, (context) => createFeatures(context, services))
  void receiver.start()

  return function Root() {
    return (
      <ReceiverContext value={receiver}>
        <RemoteControlContext value={services.remoteControl}>
          <ExpoRoot context={routeModules} location="/" />
        </RemoteControlContext>
      </ReceiverContext>
    )
  }
}
