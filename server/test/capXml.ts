export const CAP_SENDER = 'provider@example.org'
export const CAP_SENT_AT = Date.parse('2027-03-01T11:00:00Z')

/** Element names and raw XML contents. A number is a time; null omits the element. */
export type CapFields = Partial<Record<string, string | string[] | number | null>>

export interface CapOptions {
  identifier?: string
  sender?: string
  sent?: string | number
  status?: string
  msgType?: string
  referencedIdentifiers?: string[]
  /** Overrides the fields of the only `<info>`. */
  info?: CapFields
  infos?: CapFields[]
}

const DEFAULT_INFO: CapFields = {
  event: 'Storm',
  urgency: 'Immediate',
  severity: 'Severe',
  headline: 'Storm warning',
  area: '<areaDesc>East County</areaDesc>',
}

export function createCapXml({
  referencedIdentifiers,
  info = {},
  infos = [info],
  ...header
}: CapOptions = {}): string {
  // Providers alter the sender and time in references, so these never match the original.
  const references = referencedIdentifiers?.map(
    (id) => `other@example.org,${id},2020-01-01T00:00:00Z`,
  )
  const content = formatFields({
    identifier: 'alert-1',
    sender: CAP_SENDER,
    sent: CAP_SENT_AT,
    status: 'Actual',
    msgType: 'Alert',
    ...header,
    references: references?.join(' ') ?? null,
    info: infos.map((fields) => formatFields({ ...DEFAULT_INFO, ...fields })),
  })
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${content}</alert>`
}

/** Each of `entries` is the raw XML content of one `<entry>`. */
export function createAtomFeed(entries: string[]): string {
  return `<feed xmlns="http://www.w3.org/2005/Atom">${formatFields({ entry: entries })}</feed>`
}

export function createEmbeddingFeed(messages: CapOptions[]): string {
  return createAtomFeed(messages.map((message) => `<content>${createCapXml(message)}</content>`))
}

function formatFields(fields: CapFields): string {
  return Object.entries(fields)
    .flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => {
        const content = typeof value === 'number' ? new Date(value).toISOString() : value
        return `<${name}>${content}</${name}>`
      }),
    )
    .join('')
}
