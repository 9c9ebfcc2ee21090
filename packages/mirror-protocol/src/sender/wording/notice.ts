/** Feather's names. The page maps them to their Lucide counterparts. */
export type NoticeIcon =
  | 'alert-circle'
  | 'alert-triangle'
  | 'cast'
  | 'check'
  | 'clock'
  | 'cloud-off'
  | 'eye-off'
  | 'hash'
  | 'lock'
  | 'monitor'
  | 'pause'
  | 'search'
  | 'shield'
  | 'slash'
  | 'smartphone'
  | 'users'
  | 'volume-x'
  | 'wifi-off'

export type NoticeTone = 'accent' | 'success' | 'warning' | 'error'

/** The head of a screen: what happened, and what to do next. */
export interface Notice {
  icon: NoticeIcon
  tone: NoticeTone
  title: string
  message: string
}
