import type { ReactElement } from 'react'
import { returnToDisplayList } from '../src/root/navigation'
import { InvalidLinkScreen } from '../src/session/InvalidLinkScreen'

export default function NotFoundRoute(): ReactElement {
  return <InvalidLinkScreen onContinue={returnToDisplayList} />
}
