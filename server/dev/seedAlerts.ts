import { randomUUID } from 'node:crypto'
import { findProvider, upsertProvider } from '../src/alert-providers/providerRepository.js'
import { getWebhookUrl } from '../src/alert-providers/webhookRoutes.js'
import type { AlertMessage } from '../src/alerts/alertSchemas.js'
import { upsertSavedMessage } from '../src/alerts/savedMessageRepository.js'
import type { ServerContext } from '../src/platform/context.js'
import { hashToken } from '../src/platform/tokens.js'

// Fixed, so that one curl command keeps working across restarts.
const DEMO_PROVIDER_ID = '00000000-0000-4000-8000-00000000a1e7'
const DEMO_SECRET = 'hallbeam-demo-webhook'

const SAVED_MESSAGES: AlertMessage[] = [
  {
    severity: 'extreme',
    headline: 'Lockdown',
    instruction:
      'Secure the door, switch off the lights and stay quiet. Wait for staff to come to you.',
    description: '',
    durationMinutes: 240,
    isSilent: true,
  },
  {
    severity: 'extreme',
    headline: 'Leave the building now',
    instruction:
      'Use the nearest safe exit and go to your assembly point. Do not use the elevators.',
    description: '',
    durationMinutes: 60,
    isSilent: false,
  },
  {
    severity: 'severe',
    headline: 'Severe weather. Take shelter.',
    instruction: 'Move to an interior hallway on the lowest floor. Stay away from windows.',
    description: '',
    durationMinutes: 60,
    isSilent: false,
  },
  {
    severity: 'moderate',
    headline: 'Keep the hallways clear',
    instruction: 'Stay in your room and carry on with your work until this message ends.',
    description: '',
    durationMinutes: 30,
    isSilent: false,
  },
]

/** Links the demo webhook, or restores it if it was removed or its secret was replaced. */
export function seedAlertProvider(
  { database, clock, settings }: ServerContext,
  organizationId: string,
): { webhookUrl: string; token: string } {
  const provider = findProvider(database, DEMO_PROVIDER_ID) ?? {
    id: DEMO_PROVIDER_ID,
    organizationId,
    name: 'Campus safety system',
    feed: null,
    locations: [],
    minimumSeverity: 'minor',
    defaultDurationMinutes: 24 * 60,
  }
  upsertProvider(database, { ...provider, secretHash: hashToken(DEMO_SECRET) }, clock.now())
  return { webhookUrl: getWebhookUrl(settings.publicUrl, DEMO_PROVIDER_ID), token: DEMO_SECRET }
}

/** Adds the demo webhook and sample saved messages to a new demo organization. */
export function seedAlerts(context: ServerContext, organizationId: string): void {
  seedAlertProvider(context, organizationId)
  for (const message of SAVED_MESSAGES) {
    upsertSavedMessage(
      context.database,
      organizationId,
      { ...message, id: randomUUID() },
      context.clock.now(),
    )
  }
}
