import { createDeviceClock } from './deviceClock'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a timeout fires once, unless it is canceled', () => {
  const clock = createDeviceClock(() => 0)
  const callback = jest.fn()
  clock.setTimeout(callback, 100)
  clock.setTimeout(callback, 100)()

  jest.advanceTimersByTime(1000)

  expect(callback).toHaveBeenCalledTimes(1)
})

test('an interval repeats until it is canceled', () => {
  const callback = jest.fn()
  const cancelInterval = createDeviceClock(() => 0).setInterval(callback, 100)

  jest.advanceTimersByTime(300)
  cancelInterval()
  jest.advanceTimersByTime(300)

  expect(callback).toHaveBeenCalledTimes(3)
})
