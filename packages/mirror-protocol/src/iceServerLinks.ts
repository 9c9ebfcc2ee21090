import type { IceServer } from './whip'

const LINK_PATTERN = /<([^>]*)>((?:\s*;\s*[\w-]+="[^"]*")*)/g
const ATTRIBUTE_PATTERN = /([\w-]+)="([^"]*)"/g

/** Formats TURN servers as the value of a Link header (RFC 9725, section 4.6). */
export function formatIceServerLinks(iceServers: IceServer[]): string {
  return iceServers
    .map(
      ({ urls, username, credential }) =>
        `<${urls}>; rel="ice-server"; username="${username}"; credential="${credential}"`,
    )
    .join(', ')
}

/** Reads the ICE servers of a Link header and ignores links with any other relation. */
export function parseIceServerLinks(header: string | null): IceServer[] {
  return [...(header ?? '').matchAll(LINK_PATTERN)].flatMap(([, urls = '', attributeText = '']) => {
    const attributes = new Map(
      [...attributeText.matchAll(ATTRIBUTE_PATTERN)].map(([, name, value]) => [name, value]),
    )
    if (attributes.get('rel') !== 'ice-server') return []
    const username = attributes.get('username') ?? ''
    return [{ urls, username, credential: attributes.get('credential') ?? '' }]
  })
}
