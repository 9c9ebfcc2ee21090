import { format, parseISO } from 'date-fns'
import type { ReactElement } from 'react'
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts'
import { formatNumber } from '../../formatting'

const CHART_HEIGHT_PX = 240
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)', fontSize: 12 },
}
const TOOLTIP_STYLE = {
  border: '1px solid var(--color-border)',
  borderRadius: 'var(--radius-control)',
  fontSize: 13,
}

interface DailyChartProps {
  days: { date: string; sessionCount: number }[]
}

export function DailyChart({ days }: DailyChartProps): ReactElement {
  return (
    <BarChart
      responsive
      width="100%"
      height={CHART_HEIGHT_PX}
      data={days}
      margin={{ top: 8 }}
      barCategoryGap="16%"
      aria-label="Presentations by day. The left and right arrow keys read each day."
    >
      <CartesianGrid vertical={false} stroke="var(--color-border)" />
      <XAxis
        {...AXIS_PROPS}
        dataKey="date"
        minTickGap={32}
        tickFormatter={(date: string) => format(parseISO(date), 'MMM d')}
      />
      <YAxis {...AXIS_PROPS} width="auto" allowDecimals={false} tickFormatter={formatNumber} />
      <Tooltip
        isAnimationActive={false}
        cursor={{ fill: 'var(--color-background)' }}
        contentStyle={TOOLTIP_STYLE}
        labelFormatter={(date) => format(parseISO(String(date)), 'EEEE, MMM d')}
      />
      <Bar
        dataKey="sessionCount"
        name="Presentations"
        fill="var(--color-accent)"
        radius={[4, 4, 0, 0]}
        maxBarSize={56}
        isAnimationActive={false}
      />
    </BarChart>
  )
}
