import type { SenderPlatform } from '../../whip'
import type { Outcome } from '../outcome'
import type { SenderState } from '../state'
import type { Notice } from './notice'

const DEFAULT_RETRY_SECONDS = 30

const CAPTURE_DENIED_STEPS: Partial<Record<SenderPlatform, string>> = {
  ios: 'Hallbeam can only show your screen once you tap Start Broadcast. Try again and tap it.',
  android: 'Android asks for your permission each time. Try again and allow screen sharing.',
}

export interface OutcomeNotice extends Notice {
  actionLabel: string
}

interface Context {
  name: string
  waitTime: string
  platform: SenderPlatform
}

type Wording = Notice & Partial<OutcomeNotice>

const WORDING_BY_OUTCOME: Record<Outcome, (context: Context) => Wording> = {
  sender_stop: ({ name }) => ({
    icon: 'check',
    tone: 'success',
    title: 'You’ve stopped sharing',
    message: `Your screen is no longer on ${name}. To share again, use the new code it shows.`,
    actionLabel: 'Share again',
  }),
  takeover: ({ name }) => ({
    icon: 'users',
    tone: 'accent',
    title: 'Someone else is presenting now',
    message: `Your screen is no longer on ${name}. To present again, ask them for the new code.`,
    actionLabel: 'Share again',
  }),
  display_stop: ({ name }) => ({
    icon: 'monitor',
    tone: 'accent',
    title: 'Sharing was ended on the display',
    message: `The remote or an administrator ended your session on ${name}. Use the new code to share again.`,
    actionLabel: 'Share again',
  }),
  timeout: ({ name }) => ({
    icon: 'wifi-off',
    tone: 'error',
    title: 'The connection was lost',
    message: `This device lost touch with ${name}. Check your Wi-Fi, then use the new code to share again.`,
    actionLabel: 'Share again',
  }),
  error: ({ name }) => ({
    icon: 'alert-circle',
    tone: 'error',
    title: 'Something went wrong',
    message: `${name} couldn’t show your screen. Try again, and tell your IT team if it keeps happening.`,
  }),
  display_not_found: ({ name }) => ({
    icon: 'search',
    tone: 'warning',
    title: 'We can’t find that display',
    message: `No display is called “${name}”. Press OK on its remote to see its exact name.`,
    actionLabel: 'Change the name',
  }),
  display_offline: ({ name }) => ({
    icon: 'cloud-off',
    tone: 'error',
    title: 'The display is offline',
    message: `Check that ${name} is switched on, connected to the network and showing Hallbeam.`,
  }),
  display_busy: ({ name }) => ({
    icon: 'users',
    tone: 'warning',
    title: 'Someone is already presenting',
    message: `Ask them to stop sharing, then use the new code on ${name}.`,
  }),
  mirroring_disabled: ({ name }) => ({
    icon: 'slash',
    tone: 'warning',
    title: 'Sharing is turned off here',
    message: `${name} only shows signage. Use another display, or ask your IT team to turn sharing on.`,
    actionLabel: 'Choose another display',
  }),
  subscription_inactive: ({ name }) => ({
    icon: 'lock',
    tone: 'error',
    title: 'This display isn’t active',
    message: `The subscription for ${name} is inactive. Contact your administrator.`,
    actionLabel: 'Choose another display',
  }),
  alert_active: ({ name }) => ({
    icon: 'alert-triangle',
    tone: 'error',
    title: 'An alert is on the display',
    message: `Follow the instructions on ${name}. You can share once the alert has ended.`,
  }),
  prompt_declined: ({ name }) => ({
    icon: 'slash',
    tone: 'warning',
    title: 'Your request was declined',
    message: `Check with whoever is using ${name} before you ask again.`,
  }),
  prompt_timeout: ({ name }) => ({
    icon: 'clock',
    tone: 'warning',
    title: 'Nobody answered',
    message: `Let whoever is using ${name} know that you’d like to present, then ask again.`,
  }),
  prompt_cooldown: ({ name, waitTime }) => ({
    icon: 'clock',
    tone: 'warning',
    title: 'Give it a moment',
    message: `The last request on ${name} wasn’t accepted. You can ask again in ${waitTime}.`,
  }),
  rate_limited: ({ name, waitTime }) => ({
    icon: 'clock',
    tone: 'warning',
    title: 'Too many tries',
    message: `Wait ${waitTime}, then enter the code that ${name} is showing.`,
  }),
  capture_denied: ({ platform }) => ({
    icon: 'eye-off',
    tone: 'warning',
    title: 'Your screen wasn’t shared',
    message:
      CAPTURE_DENIED_STEPS[platform] ??
      'When your browser asks, pick a tab, a window or your entire screen, then confirm.',
  }),
  capture_blocked: ({ platform }) => ({
    icon: 'lock',
    tone: 'error',
    title: 'Screen sharing is blocked',
    message:
      platform === 'macos'
        ? 'In System Settings, open Privacy & Security, then Screen Recording. Allow your browser and reopen it.'
        : 'This device’s settings don’t allow screen capture. Ask your IT team to allow it.',
  }),
  capture_failed: () => ({
    icon: 'alert-circle',
    tone: 'error',
    title: 'Your screen couldn’t be captured',
    message: 'Close any other app that is recording or sharing your screen, then try again.',
  }),
  server_unreachable: () => ({
    icon: 'cloud-off',
    tone: 'error',
    title: 'We can’t reach Hallbeam',
    message: 'Check your connection. On guest Wi-Fi, you may need to sign in to the network first.',
  }),
  no_network_path: ({ name, platform }) => ({
    icon: 'wifi-off',
    tone: 'error',
    title: 'Your picture can’t reach the display',
    message:
      platform === 'ios' || platform === 'android'
        ? `Join the Wi-Fi named on ${name}, turn off any VPN, and allow Hallbeam local network access in Settings.`
        : `The code was right, but the network is in the way. Join the Wi-Fi named on ${name} and turn off any VPN.`,
  }),
  no_picture: ({ name }) => ({
    icon: 'eye-off',
    tone: 'error',
    title: 'No picture arrived',
    message: `You reached ${name}, but it received nothing to show. Try again, and keep what you share in view.`,
  }),
}

export const OUTCOMES = Object.keys(WORDING_BY_OUTCOME) as Outcome[]

/** Whether the next step needs another display, so that the name should not be kept. */
export function requiresAnotherDisplay(outcome: Outcome): boolean {
  return ['display_not_found', 'mirroring_disabled', 'subscription_inactive'].includes(outcome)
}

export function getOutcomeNotice(
  state: Extract<SenderState, { phase: 'ended' }>,
  platform: SenderPlatform,
): OutcomeNotice {
  const seconds = state.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS
  const waitTime = seconds === 1 ? '1 second' : `${seconds} seconds`
  const context = { name: state.target.connectionName, waitTime, platform }
  return { actionLabel: 'Try again', ...WORDING_BY_OUTCOME[state.outcome](context) }
}
