import type { ServerResponse } from 'node:http'

/** Skips the ETag that `response.json` would compute, because no JSON reply may be cached. */
export function sendJson(response: ServerResponse, body: unknown): void {
  const text = JSON.stringify(body)
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Content-Length', Buffer.byteLength(text))
    .setHeader('Cache-Control', 'no-store')
    .end(text)
}
