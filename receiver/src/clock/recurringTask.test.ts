import { createFakeClock } from '../../test/fakeClock'
import { createRecurringTask } from './recurringTask'

const RUN_DURATION_MS = 100

function createSlowTask(nextDelayMs: number | null) {
  const clock = createFakeClock()
  const startTimesMs: number[] = []
  const task = createRecurringTask(clock, async () => {
    startTimesMs.push(clock.getMonotonicMs())
    await new Promise<void>((resolve) => clock.setTimeout(resolve, RUN_DURATION_MS))
    return nextDelayMs
  })
  return { clock, task, startTimesMs }
}

test('requests made during a run cause one more run after it', async () => {
  const { clock, task, startTimesMs } = createSlowTask(null)
  void task.runNow()
  await clock.advance(10)

  void task.runNow()
  void task.runNow()
  await clock.advance(1000)

  expect(startTimesMs).toEqual([0, RUN_DURATION_MS])
})

test('the earliest of several scheduled runs wins', async () => {
  const { clock, task, startTimesMs } = createSlowTask(null)

  for (const delayMs of [500, 200, 800]) task.runWithin(delayMs)
  await clock.advance(2000)

  expect(startTimesMs).toEqual([200])
})

test('stopping during a run leaves no timer', async () => {
  const { clock, task } = createSlowTask(5000)
  void task.runNow()
  await clock.advance(10)

  task.stop()
  await clock.advance(RUN_DURATION_MS)

  expect(clock.getTimerCount()).toBe(0)
})
