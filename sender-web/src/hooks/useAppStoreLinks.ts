import { createApiClient, unwrapResponse, type Schemas } from '@hallbeam/api-client'
import { useEffect, useState } from 'react'

const NO_LINKS: Schemas['PresenterSettings'] = { iosAppUrl: null, androidAppUrl: null }

/** Undefined while loading. An unreachable server counts as having no links. */
export function useAppStoreLinks(serverUrl: string): Schemas['PresenterSettings'] | undefined {
  const [links, setLinks] = useState<Schemas['PresenterSettings']>()
  useEffect(() => {
    const request = createApiClient({ baseUrl: serverUrl }).GET('/presenter/settings')
    unwrapResponse(request).then(setLinks, () => setLinks(NO_LINKS))
  }, [serverUrl])
  return links
}
