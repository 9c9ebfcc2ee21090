const PROBE_TIMEOUT_MS = 3000
const DISPLAYABLE_TYPE_PATTERN = /^(text\/(html|plain)|application\/xhtml|image\/|video\/)/i

/** Whether `url` is a file, such as a PDF, for which Android's web view would stay blank. */
export async function isDownloadUrl(url: string): Promise<boolean> {
  const controller = new AbortController()
  const timerId = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS)
  try {
    const { ok, headers } = await fetch(url, { method: 'HEAD', signal: controller.signal })
    const contentType = headers.get('Content-Type') ?? 'text/html'
    const isAttachment = /^attachment/i.test(headers.get('Content-Disposition') ?? '')
    return ok && (isAttachment || !DISPLAYABLE_TYPE_PATTERN.test(contentType))
  } catch {
    // Some servers do not answer HEAD, so the web view's own request decides.
    return false
  } finally {
    clearTimeout(timerId)
  }
}
