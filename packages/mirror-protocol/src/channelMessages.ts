import { z } from 'zod'

const MAX_MESSAGE_LENGTH = 2048

export const CONTROL_CHANNEL_LABEL = 'hallbeam'
/** Both ends create the channel with these options, which saves the in-band handshake. */
export const CONTROL_CHANNEL_OPTIONS = { negotiated: true, id: 0 }

const endReasonSchema = z.enum(['sender_stop', 'display_stop', 'takeover', 'timeout', 'error'])

const displayMessageSchema = z.discriminatedUnion('type', [
  // A full snapshot, sent when the channel opens and after every change.
  z.object({
    type: z.literal('display_status'),
    isOnScreen: z.boolean(),
    code: z.string(),
    lanUrl: z.string().nullable(),
    isCoveredByAlert: z.boolean(),
    takeoverPrompt: z
      .object({ promptId: z.string(), senderName: z.string(), remainingMs: z.number() })
      .nullable(),
  }),
  z.object({ type: z.literal('session_ended'), reason: endReasonSchema }),
])

const senderMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('takeover_answer'), promptId: z.string(), isAccepted: z.boolean() }),
  z.object({ type: z.literal('pause'), isPaused: z.boolean() }),
  z.object({ type: z.literal('stop') }),
])

export type EndReason = z.infer<typeof endReasonSchema>
export type DisplayMessage = z.infer<typeof displayMessageSchema>
export type DisplayStatusMessage = Extract<DisplayMessage, { type: 'display_status' }>
export type SenderMessage = z.infer<typeof senderMessageSchema>

/** Returns null for a malformed or unknown message, so that either end can be newer. */
export function parseDisplayMessage(data: unknown): DisplayMessage | null {
  return parseMessage(displayMessageSchema, data)
}

/** Returns null for a malformed or unknown message, so that either end can be newer. */
export function parseSenderMessage(data: unknown): SenderMessage | null {
  return parseMessage(senderMessageSchema, data)
}

function parseMessage<Message>(schema: z.ZodType<Message>, data: unknown): Message | null {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) return null
  try {
    return schema.parse(JSON.parse(data))
  } catch {
    return null
  }
}
