import { Buffer } from 'buffer'
import { HTTPParser } from 'http-parser-js'
import type { Refusal } from '../refusals'

export const MAX_BODY_BYTES = 64 * 1024
export const MAX_HEADER_BYTES = 8 * 1024

export interface HttpRequest {
  method: string
  url: string
  /** By lower-case name. */
  headers: Map<string, string>
  body: string
}

export interface HttpResponse {
  status: number
  headers: Record<string, string | undefined>
  body: string
}

/**
 * Returns a function that takes the chunks of one connection. It returns null while more bytes are
 * needed, and then the first request or a refusal.
 */
export function createRequestReader(): (chunk: Buffer) => HttpRequest | Refusal | null {
  const parser = new HTTPParser(HTTPParser.REQUEST)
  const bodyChunks: Buffer[] = []
  let head: Omit<HttpRequest, 'body'> | null = null
  let request: HttpRequest | null = null
  let byteCount = 0
  let bodyByteCount = 0

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers: fields }) => {
    const headers = new Map<string, string>()
    for (let index = 0; index < fields.length; index += 2) {
      headers.set(String(fields[index]).toLowerCase(), String(fields[index + 1]))
    }
    head ??= { method: String(HTTPParser.methods[method]), url, headers }
  }
  parser[HTTPParser.kOnBody] = (chunk, offset, length) => {
    if (request) return
    bodyChunks.push(Buffer.from(chunk.subarray(offset, offset + length)))
    bodyByteCount += length
  }
  parser[HTTPParser.kOnMessageComplete] = () => {
    if (head) request ??= { ...head, body: Buffer.concat(bodyChunks).toString() }
  }

  return function readChunk(chunk) {
    const result = parser.execute(chunk)
    byteCount += chunk.length
    const declaredByteCount = Number(head?.headers.get('content-length') ?? 0)
    if (Math.max(declaredByteCount, bodyByteCount) > MAX_BODY_BYTES) {
      return { code: 'body_too_large', message: `The body exceeds ${MAX_BODY_BYTES} bytes.` }
    }
    // The parser itself bounds neither chunk-size lines nor trailers.
    if (byteCount - bodyByteCount > MAX_HEADER_BYTES) {
      return { code: 'invalid_request', message: `The headers exceed ${MAX_HEADER_BYTES} bytes.` }
    }
    return request ?? (result instanceof Error ? { code: 'invalid_request' } : null)
  }
}

/** HTTP/1.1 allows the empty reason phrase (RFC 9112, section 4). */
export function formatResponse({ status, headers, body }: HttpResponse): string {
  const contentLength = status === 204 ? undefined : String(Buffer.byteLength(body))
  const lines = Object.entries({ ...headers, 'content-length': contentLength, connection: 'close' })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}\r\n`)
  return `HTTP/1.1 ${status} \r\n${lines.join('')}\r\n${body}`
}
