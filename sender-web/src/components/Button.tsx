import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactElement } from 'react'
import styles from './Button.module.css'

interface Appearance {
  variant?: 'primary' | 'secondary' | 'quiet'
  icon?: LucideIcon
}

export function Button({
  variant = 'primary',
  icon: Icon,
  children,
  ...buttonProps
}: Appearance & ComponentProps<'button'>): ReactElement {
  return (
    <button type="button" className={styles[variant]} {...buttonProps}>
      {Icon && <Icon size={20} />}
      {children}
    </button>
  )
}

export function LinkButton({
  variant = 'primary',
  icon: Icon,
  children,
  href,
}: Appearance & Pick<ComponentProps<'a'>, 'href' | 'children'>): ReactElement {
  return (
    <a className={styles[variant]} href={href}>
      {Icon && <Icon size={20} />}
      {children}
    </a>
  )
}

/** Buttons of equal width, which stack when they do not fit. */
export function ButtonRow({ children }: Pick<ComponentProps<'div'>, 'children'>): ReactElement {
  return <div className={styles.row}>{children}</div>
}
