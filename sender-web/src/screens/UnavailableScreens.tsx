import { Lock } from 'lucide-react'
import type { ReactElement } from 'react'
import { LinkButton } from '../components/Button'
import { Footnote } from '../components/Card'
import { Heading } from '../components/Heading'

interface UnavailableScreenProps {
  serverUrl: string
}

export function InsecureAddressScreen({ serverUrl }: UnavailableScreenProps): ReactElement {
  return (
    <>
      <Heading
        icon="lock"
        tone="warning"
        title="This address isn’t secure"
        message="Browsers only share a screen from an address that starts with https."
      />
      <LinkButton icon={Lock} href={`https://${new URL(serverUrl).hostname}`}>
        Open the secure address
      </LinkButton>
      <Footnote>If that doesn’t open, type the address shown on the display.</Footnote>
    </>
  )
}

export function UnsupportedBrowserScreen({ serverUrl }: UnavailableScreenProps): ReactElement {
  return (
    <Heading
      icon="monitor"
      tone="warning"
      title="This browser can’t share its screen"
      message={`Open ${new URL(serverUrl).host} in a current version of Chrome, Edge, Firefox or Safari.`}
    />
  )
}
