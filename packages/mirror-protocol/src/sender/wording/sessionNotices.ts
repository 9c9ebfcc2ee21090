import type { SenderPlatform } from '../../whip'
import type { CodeRefusal, Presentation, ProgressPhase } from '../state'
import type { Notice } from './notice'

const CAPTURE_STEPS: Partial<Record<SenderPlatform, Pick<Notice, 'title' | 'message'>>> = {
  ios: {
    title: 'Tap Start Broadcast',
    message: 'After a short countdown, everything on your screen is shared, notifications too.',
  },
  android: {
    title: 'Allow screen sharing',
    message: 'Once you confirm, everything on your screen is shared, notifications too.',
  },
}

export function getProgressNotice(
  phase: ProgressPhase,
  name: string,
  platform: SenderPlatform,
): Notice {
  switch (phase) {
    case 'capturing':
      return {
        icon: 'monitor',
        tone: 'accent',
        title: 'Choose what to share',
        message: `Pick a tab, a window or your entire screen to show on ${name}.`,
        ...CAPTURE_STEPS[platform],
      }
    case 'connecting':
      return {
        icon: 'cast',
        tone: 'accent',
        title: 'Connecting…',
        message: `Your screen will be on ${name} in a moment.`,
      }
    case 'waiting':
      return {
        icon: 'clock',
        tone: 'accent',
        title: 'Waiting for an answer',
        message: `${name} is asking whether you can present. Your screen stays private until someone accepts.`,
      }
  }
}

export function getCodeRefusalNotice(refusal: CodeRefusal, name: string): Notice {
  if (refusal === 'wrong_code') {
    return {
      icon: 'hash',
      tone: 'error',
      title: 'That code isn’t right',
      message: `Enter the code that ${name} is showing now. If you can’t see it, press OK on the remote.`,
    }
  }
  return {
    icon: 'shield',
    tone: 'accent',
    title: 'One more code',
    message: `That was right. To confirm that you’re in the room, enter the new code on ${name}.`,
  }
}

/** The most urgent thing that a presenter needs to know. */
export function getPresentationNotice(presentation: Presentation, name: string): Notice {
  if (presentation.isCoveredByAlert) {
    return {
      icon: 'alert-triangle',
      tone: 'error',
      title: 'An alert is covering your screen',
      message: `Follow the instructions on ${name}. Your screen returns by itself when the alert ends.`,
    }
  }
  if (presentation.isReconnecting) {
    return {
      icon: 'wifi-off',
      tone: 'warning',
      title: 'Reconnecting…',
      message: `The connection to ${name} dropped. Sharing resumes by itself if it’s back within a few seconds.`,
    }
  }
  if (presentation.isPaused) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: 'Sharing is paused',
      message: `${name} is holding your last picture. Nobody sees what you do until you resume.`,
    }
  }
  if (presentation.soundStatus === 'missing') {
    return {
      icon: 'volume-x',
      tone: 'warning',
      title: 'You’re presenting without sound',
      message:
        'Share a Chrome or Edge tab with its audio switched on. Firefox and Safari can’t send sound.',
    }
  }
  return {
    icon: 'cast',
    tone: 'success',
    title: 'You’re presenting',
    message: `Your screen is on ${name}.`,
  }
}

export function getTakeoverNotice(senderName: string): Notice {
  return {
    icon: 'users',
    tone: 'accent',
    title: `${senderName} wants to present`,
    message: 'If you hand over, your sharing stops as soon as their screen appears.',
  }
}
