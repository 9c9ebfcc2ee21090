import { createAppLink, type DisplayLink } from '@hallbeam/mirror-protocol/sender'
import { Download, ScreenShare } from 'lucide-react'
import type { ReactElement } from 'react'
import { LinkButton } from '../components/Button'
import { Card, Footnote } from '../components/Card'
import { Heading } from '../components/Heading'
import { useAppStoreLinks } from '../hooks/useAppStoreLinks'

const APP_STORES = {
  ios: { linkKey: 'iosAppUrl', label: 'Get it on the App Store' },
  android: { linkKey: 'androidAppUrl', label: 'Get it on Google Play' },
} as const

interface PhoneHandoffScreenProps {
  platform: keyof typeof APP_STORES
  link: DisplayLink
}

export function PhoneHandoffScreen({ platform, link }: PhoneHandoffScreenProps): ReactElement {
  const { linkKey, label } = APP_STORES[platform]
  const storeUrl = useAppStoreLinks(link.serverUrl)?.[linkKey]
  return (
    <>
      <Heading
        icon="smartphone"
        tone="accent"
        title="Present with the app"
        message={`To show this screen on ${link.connectionName || 'a display'}, use the Hallbeam app. You don’t need an account.`}
      />
      <Card>
        <LinkButton icon={ScreenShare} href={createAppLink(link)}>
          Open the app
        </LinkButton>
        {storeUrl && (
          <LinkButton variant="secondary" icon={Download} href={storeUrl}>
            {label}
          </LinkButton>
        )}
      </Card>
      <Footnote>
        {storeUrl === null && 'Don’t have it? Ask your IT team. '}
        On a computer, there’s nothing to install: open {new URL(link.serverUrl).host}.
      </Footnote>
    </>
  )
}
