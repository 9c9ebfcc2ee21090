import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { MirroringLayer } from '../mirroring/MirroringLayer'
import type { SyncResponse } from '../root/featureContext'
import { useReceiver } from '../root/receiverContext'
import { RecoveryBoundary } from '../root/RecoveryBoundary'
import { SignageLayer } from '../signage/SignageLayer'
import { ConnectionDetails } from './ConnectionDetails'
import { DefaultTemplate } from './DefaultTemplate'
import { Footer } from './Footer'
import { OfflineNotice } from './OfflineNotice'
import { useConnectionInfo } from './useConnectionInfo'

/** Signage and the footer, then the stream, then the connection details, back to front. */
export function DisplayLayers({ response }: { response: SyncResponse }): ReactElement {
  const { core, features } = useReceiver()
  const isServerReachable = useStore(core.syncStore, (sync) => sync.isServerReachable)
  const isMirroring = useStore(features.statusStore, (status) => status.presenterName !== null)
  const info = useConnectionInfo(response)
  const { showFooter } = response.display
  const defaultTemplate = <DefaultTemplate response={response} />

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <RecoveryBoundary name="signage" fallback={defaultTemplate}>
          <SignageLayer feature={features.signage} fallback={defaultTemplate} />
        </RecoveryBoundary>
      </View>
      {showFooter && <Footer info={info} isServerReachable={isServerReachable} />}
      {!showFooter && !isServerReachable && <OfflineNotice />}
      <RecoveryBoundary name="mirroring" fallback={isMirroring && defaultTemplate}>
        <MirroringLayer feature={features.mirroring} />
      </RecoveryBoundary>
      <ConnectionDetails
        info={info}
        isServerReachable={isServerReachable}
        isFooterVisible={showFooter && !isMirroring}
      />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } })
