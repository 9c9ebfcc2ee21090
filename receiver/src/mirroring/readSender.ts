import {
  MAX_SENDER_NAME_LENGTH,
  SENDER_PLATFORMS,
  type SenderPlatform,
  type WhipRequest,
} from '@hallbeam/mirror-protocol'
import type { Sender } from '../../modules/mirror-receiver'

/** Control characters, lone surrogates and bidirectional overrides, which could garble a prompt. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu

const DEFAULT_NAMES: Record<SenderPlatform, string> = {
  ios: 'iPhone or iPad',
  macos: 'Mac',
  windows: 'Windows PC',
  chromeos: 'Chromebook',
  android: 'Android device',
  other: 'A device',
}

/** Both parameters are optional, because a generic WHIP client sends neither. */
export function readSender({ senderName = '', senderPlatform }: WhipRequest['query']): Sender {
  const platform = SENDER_PLATFORMS.find((name) => name === senderPlatform) ?? 'other'
  const text = senderName.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ').trim()
  const name = [...text].slice(0, MAX_SENDER_NAME_LENGTH).join('').trim()
  return { name: name || DEFAULT_NAMES[platform], platform }
}
