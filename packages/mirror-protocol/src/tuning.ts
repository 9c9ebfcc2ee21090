/**
 * Every setting of the display that departs from WebRTC's defaults. They apply to any sender,
 * through the answer. The Android module and the browser preview both read this file.
 */

/** Skips the bandwidth estimator's ramp from 300 kbit/s, which delays the first sharp frame. */
export const START_BITRATE_KBPS = 10_000
export const MAX_BITRATE_KBPS = 20_000

/**
 * The answer lists the offered codecs in this order, and the sender uses the first. VP9 shows a
 * changed slide sooner and sharper than VP8, at the cost of a slower first frame.
 */
export const VIDEO_CODEC_PREFERENCE = ['VP9', 'VP8', 'H264', 'AV1']

/** Opus parameters for music and film sound; its defaults suit mono speech. */
export const OPUS_PARAMETERS = { stereo: 1, maxaveragebitrate: 128_000 }

/** libwebrtc field trials: render each frame as soon as it is decoded. */
export const WEBRTC_FIELD_TRIALS = 'WebRTC-ForcePlayoutDelay/min_ms:0,max_ms:0/'

export const PEER_CONNECTION_CONFIGURATION = {
  bundlePolicy: 'max-bundle',
  rtcpMuxPolicy: 'require',
} as const

/** Without TURN, the answer is sent once no new host candidate has appeared for this long. */
export const CANDIDATE_SETTLE_MS = 5
/** An unreachable TURN server delays the answer by at most this. */
export const ICE_GATHERING_TIMEOUT_MS = 2000
export const FIRST_FRAME_POLL_INTERVAL_MS = 100
