import { millisecondsInMinute } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { useNowMs } from '../clock/useNowMs'
import type { SyncResponse } from '../root/featureContext'
import { useReceiver } from '../root/receiverContext'
import { DefaultTemplateView } from './DefaultTemplateView'
import { useConnectionInfo } from './useConnectionInfo'

export function DefaultTemplate({ response }: { response: SyncResponse }): ReactElement {
  const nowMs = useNowMs(useReceiver().core.clock, millisecondsInMinute)
  const { code, presenterUrl } = useConnectionInfo(response)
  const { name, location, timeZone, showFooter } = response.display
  return (
    <DefaultTemplateView
      name={name}
      location={location}
      nowMs={nowMs}
      timeZone={timeZone}
      presenterUrl={code ? presenterUrl : null}
      hasFooter={showFooter}
    />
  )
}
