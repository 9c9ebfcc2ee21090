import { randomUUID } from 'node:crypto'
import { getAlertProvider } from './devRoutes'

const SENDER = 'provider@example.org'

export interface CapMessage {
  identifier?: string
  msgType?: 'Alert' | 'Update' | 'Cancel'
  status?: 'Actual' | 'Exercise'
  referencedIdentifier?: string
  severity?: 'Extreme' | 'Severe' | 'Moderate' | 'Minor'
  headline?: string
  expiresAt?: Date
}

function formatCapTime(time: Date): string {
  return time.toISOString().replace(/\.\d+Z$/, '-00:00')
}

export function createCapXml(message: CapMessage): string {
  const sent = formatCapTime(new Date())
  const { referencedIdentifier, expiresAt } = message
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    <identifier>${message.identifier ?? randomUUID()}</identifier>
    <sender>${SENDER}</sender>
    <sent>${sent}</sent>
    <status>${message.status ?? 'Actual'}</status>
    <msgType>${message.msgType ?? 'Alert'}</msgType>
    <scope>Public</scope>
    ${referencedIdentifier ? `<references>${SENDER},${referencedIdentifier},${sent}</references>` : ''}
    <info>
      <category>Met</category>
      <event>Severe Thunderstorm</event>
      <urgency>Immediate</urgency>
      <severity>${message.severity ?? 'Severe'}</severity>
      <certainty>Observed</certainty>
      ${expiresAt ? `<expires>${formatCapTime(expiresAt)}</expires>` : ''}
      <headline>${message.headline ?? 'Severe thunderstorm warning'}</headline>
      <description>A storm with large hail is approaching from the west.</description>
      <instruction>Move indoors and stay away from windows.</instruction>
      <area><areaDesc>East County</areaDesc></area>
    </info>
  </alert>`
}

/** Posts a CAP message to the demo organization's webhook, as its provider would. */
export async function postCapMessage(serverUrl: string, message: CapMessage = {}): Promise<void> {
  await postToWebhook(await getAlertProvider(serverUrl), message)
}

export async function postToWebhook(
  { webhookUrl, token }: { webhookUrl: string; token: string },
  message: CapMessage = {},
): Promise<void> {
  const response = await fetch(webhookUrl, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/cap+xml' },
    body: createCapXml(message),
  })
  if (!response.ok) {
    throw new Error(`The webhook answered ${response.status}: ${await response.text()}`)
  }
}
