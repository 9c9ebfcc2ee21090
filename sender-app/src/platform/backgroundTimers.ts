import { AppRegistry } from 'react-native'
import { getHeadlessTaskModule } from '../../modules/headless-task'

const TASK_KEY = 'BackgroundTimers'
/** A session closes its peer connection on a timer, 1 s after it has released the capture. */
const FINISH_DELAY_MS = 2000

AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise<void>(() => {}))

/**
 * Android runs JavaScript timers behind another app only while a headless task is unfinished, and
 * a session needs them to reconnect and to time out. Returns a function that finishes the task.
 */
export function enableBackgroundTimers(): () => void {
  const headlessTask = getHeadlessTaskModule()
  const pendingTaskId = headlessTask.startTask(TASK_KEY)
  return () => {
    setTimeout(async () => headlessTask.finishTask(await pendingTaskId), FINISH_DELAY_MS)
  }
}
