import type { Schemas } from '../../../api'
import type { PreviewedAlert } from '../AlertPreview'

export type MessageValues = Required<Schemas['AlertMessage']>
export type AlertDraft = MessageValues & { target: Schemas['AlertTarget']; isExercise: boolean }

export const EMPTY_MESSAGE: MessageValues = {
  severity: 'severe',
  headline: '',
  instruction: '',
  description: '',
  durationMinutes: 60,
  isSilent: false,
}

/** The message that names what `target` still lacks, or undefined when it can be sent. */
export function getTargetError(target: Schemas['AlertTarget']): string | undefined {
  if (target.kind === 'locations' && target.locations.length === 0)
    return 'Choose at least one location.'
  if (target.kind === 'displays' && target.displayIds.length === 0)
    return 'Choose at least one display.'
  return undefined
}

export function createDraftPreview(
  draft: MessageValues & Partial<AlertDraft>,
  nowMs: number,
): PreviewedAlert {
  return {
    ...draft,
    headline: draft.headline.trim() || 'Your headline',
    areas: draft.target?.kind === 'locations' ? draft.target.locations : [],
    sentAt: nowMs,
    expiresAt: nowMs + draft.durationMinutes * 60_000,
  }
}
