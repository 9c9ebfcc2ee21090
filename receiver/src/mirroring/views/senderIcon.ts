import type { SenderPlatform } from '@hallbeam/mirror-protocol'
import type { IconName } from '../../components/Icon'

export function getSenderIcon(platform: SenderPlatform): IconName {
  return platform === 'ios' || platform === 'android' ? 'smartphone' : 'monitor'
}
