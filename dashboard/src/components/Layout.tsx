import clsx from 'clsx'
import type { ComponentProps, ReactElement } from 'react'
import styles from './Layout.module.css'

type LayoutProps = ComponentProps<'div'> & { gap?: 'xxs' | 'xs' | 'sm' | 'md' | 'lg' }

function Box({ gap, ...divProps }: LayoutProps): ReactElement {
  return <div style={gap && { gap: `var(--space-${gap})` }} {...divProps} />
}

export function Stack({ className, ...props }: LayoutProps): ReactElement {
  return <Box className={clsx(styles.stack, className)} {...props} />
}

/** A horizontal group that wraps. */
export function Row({ className, ...props }: LayoutProps): ReactElement {
  return <Box className={clsx(styles.row, className)} {...props} />
}

/** Equal columns that collapse into one when they would be too narrow. */
export function Columns({ className, ...props }: LayoutProps): ReactElement {
  return <Box className={clsx(styles.columns, className)} {...props} />
}

/** The row of search and filters at the top of a flush `Card`. */
export function Toolbar({ className, ...props }: LayoutProps): ReactElement {
  return <Row className={clsx(styles.toolbar, className)} {...props} />
}

export function SecondaryText({ className, ...spanProps }: ComponentProps<'span'>): ReactElement {
  return <span className={clsx(styles.secondaryText, className)} {...spanProps} />
}
