import { z } from 'zod'

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      requestId: z.string(),
      details: z
        .looseObject({
          fields: z
            .record(z.string(), z.string())
            .optional()
            .meta({ description: 'A message for each invalid field, by dotted path.' }),
          retryAfterSeconds: z.number().optional(),
        })
        .optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' })

export type ErrorResponse = z.infer<typeof errorResponseSchema>
export type ErrorDetails = NonNullable<ErrorResponse['error']['details']>

/** A refusal whose `message` is shown to users. `details.retryAfterSeconds` sets Retry-After. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message)
    this.name = 'ApiError'
  }
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `That ${resourceName} was not found.`)
}

export function createForbiddenError(message = 'Your role does not allow this.'): ApiError {
  return new ApiError(403, 'forbidden', message)
}

export function createFieldError(fieldPath: string, message: string): ApiError {
  return new ApiError(400, 'invalid_request', message, { fields: { [fieldPath]: message } })
}
