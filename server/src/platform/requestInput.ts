import express, { type Request, type RequestHandler, type Response } from 'express'
import type { z } from 'zod'
import { ApiError } from './errors.js'

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024
const MAX_REPORTED_FIELD_COUNT = 50
const JSON_CONTENT_TYPE = 'application/json'

export interface RawBodyOptions {
  /** A pattern such as `text/*` is allowed. */
  contentTypes: string[]
  /** Applies to `readBody`. The default is 256 KiB. */
  limitBytes?: number
}

/** Throws a 400 `invalid_request` that has a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const fields = new Map<string, string>()
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT)) {
    const fieldPath = issue.path.join('.') || 'body'
    if (!fields.has(fieldPath)) fields.set(fieldPath, issue.message)
  }
  const [firstField = []] = fields
  throw new ApiError(400, 'invalid_request', firstField.join(': '), {
    fields: Object.fromEntries(fields),
  })
}

export function createJsonReader(
  limitBytes = DEFAULT_BODY_LIMIT_BYTES,
): (request: Request, response: Response) => Promise<unknown> {
  const parser = express.json({ limit: limitBytes, type: () => true })
  return (request, response) => {
    assertContentType(request, [JSON_CONTENT_TYPE])
    return runParser(parser, request, response)
  }
}

export async function readRawBody(
  request: Request,
  response: Response,
  options: RawBodyOptions | undefined,
): Promise<Buffer> {
  if (!options) throw new Error('readBody requires the rawBody option of the route')
  assertContentType(request, options.contentTypes)
  const limit = options.limitBytes ?? DEFAULT_BODY_LIMIT_BYTES
  const body = await runParser(express.raw({ limit, type: () => true }), request, response)
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0)
}

function assertContentType(request: Request, contentTypes: string[]): void {
  // `is` returns null when there is no body, which validation reports more clearly.
  if (contentTypes.includes('*/*') || request.is(contentTypes) !== false) return
  const message = `Content-Type must be ${contentTypes.join(' or ')}.`
  throw new ApiError(415, 'unsupported_media_type', message)
}

function runParser(parser: RequestHandler, request: Request, response: Response): Promise<unknown> {
  return new Promise((resolve, reject) => {
    void parser(request, response, (error: unknown) => {
      if (error instanceof Error) reject(error)
      else resolve(request.body)
    })
  })
}
