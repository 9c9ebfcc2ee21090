import { createSdp } from './fakeDevice'

export interface RecordedRequest {
  method: string
  url: URL
  headers: Headers
  body: string
}

export type Responder = (request: RecordedRequest) => Response | Promise<Response>

export function createAnswer(headers: Record<string, string> = {}): Response {
  return new Response(createSdp('display'), {
    status: 201,
    headers: { Location: '/whip/room204/session', ETag: '"first"', ...headers },
  })
}

export function createRefusal(status: number, code: string, details?: object): Response {
  const body = JSON.stringify({ error: { code, message: code, details } })
  return new Response(body, { status })
}

export function respondAsIdleDisplay({ method }: RecordedRequest): Response {
  return method === 'POST' ? createAnswer() : new Response(null, { status: 204 })
}

export function neverRespond(): Promise<Response> {
  return new Promise(() => {})
}

/** A `fetch` whose replies a test scripts, including the ones that never come. */
export class FakeNetwork {
  requests: RecordedRequest[] = []
  respond: Responder = respondAsIdleDisplay

  listRequests(method: string): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method)
  }

  fetch = (input: string | Request, init: RequestInit = {}): Promise<Response> =>
    new Promise((resolve, reject) => {
      if (init.signal?.aborted) throw new Error('The request was aborted.')
      init.signal?.addEventListener('abort', () => reject(new Error('The request was aborted.')))
      const request = {
        method: init.method ?? 'GET',
        url: new URL(typeof input === 'string' ? input : input.url),
        headers: new Headers(init.headers),
        body: String(init.body ?? ''),
      }
      this.requests.push(request)
      Promise.resolve(this.respond(request)).then(resolve, reject)
    })
}
