import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants'

const UNITS = [
  { name: 'day', seconds: secondsInDay, modulus: Infinity },
  { name: 'hour', seconds: secondsInHour, modulus: 24 },
  { name: 'minute', seconds: secondsInMinute, modulus: 60 },
  { name: 'second', seconds: 1, modulus: 60 },
]
const SHOWN_UNIT_COUNT = 3

export interface CountdownUnit {
  value: number
  label: string
}

/** Days, hours and minutes; on the last day hours, minutes and seconds; none once it is over. */
export function listCountdownUnits(remainingMs: number): CountdownUnit[] {
  const remainingSeconds = Math.ceil(remainingMs / millisecondsInSecond)
  if (remainingSeconds <= 0) return []

  const firstIndex = remainingSeconds >= secondsInDay ? 0 : 1
  return UNITS.slice(firstIndex, firstIndex + SHOWN_UNIT_COUNT).map((unit) => {
    const value = Math.floor(remainingSeconds / unit.seconds) % unit.modulus
    return { value, label: value === 1 ? unit.name : `${unit.name}s` }
  })
}
