export const CONTENT_MODES = ['text', 'video'] as const
export type ContentMode = (typeof CONTENT_MODES)[number]

/** Displays are 1080p or scale to it, so a larger capture costs encoding time for nothing. */
export const MAX_CAPTURE_WIDTH_PX = 1920
export const MAX_CAPTURE_HEIGHT_PX = 1080

/** Keeps the first key frame small: a full one overflows a slow link before it has been measured. */
export const FIRST_FRAME_MAX_BITRATE_BPS = 1_000_000

export interface EncoderSettings {
  contentHint: 'text' | 'detail' | 'motion'
  degradationPreference: RTCDegradationPreference
  frameRate: number
}

export const ENCODER_SETTINGS: Record<ContentMode, EncoderSettings> = {
  text: { contentHint: 'detail', degradationPreference: 'maintain-resolution', frameRate: 30 },
  video: { contentHint: 'motion', degradationPreference: 'maintain-resolution', frameRate: 30 },
}

/** Voice processing would damage music and add delay. The sound plays on the display only. */
export const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
  suppressLocalAudioPlayback: true,
}

export function getVideoConstraints(contentMode: ContentMode): MediaTrackConstraints {
  return {
    width: { max: MAX_CAPTURE_WIDTH_PX },
    height: { max: MAX_CAPTURE_HEIGHT_PX },
    frameRate: { ideal: ENCODER_SETTINGS[contentMode].frameRate },
  }
}
