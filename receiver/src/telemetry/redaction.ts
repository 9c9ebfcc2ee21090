import type { ReportContent } from '../root/featureContext'

export const MAXIMUM_MESSAGE_LENGTH = 500
const MAXIMUM_STACK_LENGTH = 4000
/** The part of an address after its host can carry a website's access key or a document's name. */
const URL_DETAIL_PATTERN = /\b([a-z][a-z\d+.-]{1,15}:\/\/)(?:[^\s/@]*@)?([^\s/?#]*)\S*/gi
const BEARER_PATTERN = /\bBearer\s+\S+/gi
const REDACTED = '[redacted]'

/** Removes `secrets`, bearer tokens and all but the origin of each address from `text`. */
export function redactText(text: string, secrets: string[]): string {
  return secrets
    .reduce((result, secret) => result.replaceAll(secret, REDACTED), text)
    .replace(BEARER_PATTERN, `Bearer ${REDACTED}`)
    .replace(URL_DETAIL_PATTERN, '$1$2')
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error)
}

/** Applies `redact` to the fields of a report that can quote an error, within the server's limits. */
export function redactReport(
  report: ReportContent,
  redact: (text: string) => string,
): ReportContent {
  if (report.type === 'crash') {
    return {
      ...report,
      message: redact(report.message).slice(0, MAXIMUM_MESSAGE_LENGTH),
      stack: redact(report.stack ?? '').slice(0, MAXIMUM_STACK_LENGTH),
    }
  }
  if (report.type === 'signage_skip') return { ...report, reason: redact(report.reason) }
  if (report.type === 'app_event' && report.detail) {
    return { ...report, detail: redact(report.detail).slice(0, MAXIMUM_MESSAGE_LENGTH) }
  }
  return report
}
