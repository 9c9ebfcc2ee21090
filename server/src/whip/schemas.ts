import { z } from 'zod'

export const MAX_WHIP_BODY_BYTES = 64 * 1024
const MAX_HEADER_LENGTH = 4096

export const whipRefusalCodeSchema = z
  .enum([
    'wrong_code',
    'second_code_required',
    'rate_limited',
    'display_not_found',
    'display_offline',
    'display_busy',
    'mirroring_disabled',
    'subscription_inactive',
    'alert_active',
    'prompt_declined',
    'prompt_timeout',
    'prompt_cooldown',
    'invalid_request',
    'invalid_sdp',
    'unsupported_offer',
    'unsupported_media_type',
    'body_too_large',
    'method_not_allowed',
    'session_not_found',
    'precondition_required',
    'precondition_failed',
    'display_error',
  ])
  .meta({ id: 'WhipRefusalCode' })

export const whipRefusalSchema = z
  .object({
    error: z.object({
      code: whipRefusalCodeSchema,
      message: z.string(),
      requestId: z.string(),
      details: z
        .object({
          challengeToken: z.string().optional(),
          retryAfterSeconds: z.number().int().optional(),
        })
        .optional(),
    }),
  })
  .meta({ id: 'WhipRefusal' })

export const iceServerSchema = z
  .object({ urls: z.string(), username: z.string(), credential: z.string() })
  .meta({ id: 'IceServer' })

export const connectionNameParamsSchema = z.object({ connectionName: z.string().max(200) })

export const offerQuerySchema = z.object({
  senderName: z.string().max(200).optional(),
  senderPlatform: z.string().max(40).optional(),
  challengeToken: z.string().max(64).optional(),
})

export const whipRequestSchema = z
  .object({
    method: z.enum(['POST', 'PATCH', 'DELETE', 'CANCEL']).meta({
      description: 'CANCEL withdraws the pending POST that has the same requestId.',
    }),
    requestId: z.string(),
    sessionId: z.string().optional(),
    query: offerQuerySchema,
    headers: z.object({
      authorization: z.string().optional(),
      'content-type': z.string().optional(),
      'if-match': z.string().optional(),
    }),
    body: z.string(),
    isOffSite: z.boolean(),
    iceServers: z.array(iceServerSchema),
  })
  .meta({ id: 'WhipRequest', description: 'Payload of the Socket.IO event whip:request.' })

const headerValueSchema = z
  .string()
  .max(MAX_HEADER_LENGTH)
  .regex(/^[ -~]*$/)

// The server sends this from its own origin, so a display may choose neither a redirect nor a
// content type that a browser would execute.
export const whipResponseSchema = z
  .object({
    status: z
      .number()
      .int()
      .min(200)
      .max(599)
      .refine((status) => status < 300 || status >= 400),
    headers: z.object({
      'content-type': z
        .enum(['application/sdp', 'application/trickle-ice-sdpfrag', 'application/json'])
        .optional(),
      location: headerValueSchema.startsWith('/whip/').optional(),
      etag: headerValueSchema.optional(),
      link: headerValueSchema.optional(),
      'retry-after': headerValueSchema.optional(),
      'www-authenticate': headerValueSchema.startsWith('Bearer').optional(),
    }),
    body: z.string().max(MAX_WHIP_BODY_BYTES),
  })
  .meta({ id: 'WhipResponse', description: 'Acknowledgement of the event whip:request.' })

export const displayAvailabilitySchema = z
  .enum(['ready', 'approval_required', 'takeover_possible', 'busy', 'unavailable', 'offline'])
  .meta({ id: 'DisplayAvailability' })

export const presenterDisplaySchema = z
  .object({ connectionName: z.string(), availability: displayAvailabilitySchema })
  .meta({ id: 'PresenterDisplay' })

export const presenterSettingsSchema = z
  .object({ iosAppUrl: z.string().nullable(), androidAppUrl: z.string().nullable() })
  .meta({ id: 'PresenterSettings' })

export type DisplayAvailability = z.infer<typeof displayAvailabilitySchema>
export type IceServer = z.infer<typeof iceServerSchema>
export type WhipRequest = z.infer<typeof whipRequestSchema>
export type WhipResponse = z.infer<typeof whipResponseSchema>
