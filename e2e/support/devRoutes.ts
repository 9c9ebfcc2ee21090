import type { Schemas } from '@hallbeam/api-client'

async function requestDevRoute<Reply>(url: string, body?: object): Promise<Reply> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${text}`)
  return text && JSON.parse(text)
}

/** Pairs the display that shows `code` to the demo organization, and returns its ID. */
export async function claimPairingCode(
  serverUrl: string,
  code: string,
  name: string,
): Promise<string> {
  const url = `${serverUrl}/dev/pairing/claim`
  return (await requestDevRoute<{ displayId: string }>(url, { code, name })).displayId
}

export function setClockOffset(serverUrl: string, offsetMs: number): Promise<unknown> {
  return requestDevRoute(`${serverUrl}/dev/clock`, { offsetMs })
}

export function setSubscriptionStatus(
  serverUrl: string,
  status: Schemas['SubscriptionStatus'],
): Promise<unknown> {
  return requestDevRoute(`${serverUrl}/dev/subscription`, { status })
}

export function getAlertProvider(
  serverUrl: string,
): Promise<{ webhookUrl: string; token: string }> {
  return requestDevRoute(`${serverUrl}/dev/alert-provider`)
}
