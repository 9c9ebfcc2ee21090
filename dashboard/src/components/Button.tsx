import clsx from 'clsx'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactElement } from 'react'
import { Link, type LinkProps } from 'react-router'
import styles from './Button.module.css'

interface ButtonAppearance {
  /** `danger` is filled and confirms a destructive step; `dangerOutline` starts one. */
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'ghost'
  size?: 'medium' | 'small'
  icon?: LucideIcon
}

type ButtonProps = ComponentProps<'button'> & ButtonAppearance & { isLoading?: boolean }

function getClassName({ variant = 'secondary', size }: ButtonAppearance): string {
  return clsx(styles.button, styles[variant], size === 'small' && styles.small)
}

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  className,
  children,
  onClick,
  ...buttonProps
}: ButtonProps): ReactElement {
  // `aria-disabled` keeps the keyboard focus during a request; `disabled` would drop it.
  return (
    <button
      type="button"
      className={clsx(getClassName({ variant, size }), className)}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isLoading ? (
        <LoaderCircle size={16} className={styles.spinner} />
      ) : (
        Icon && <Icon size={16} />
      )}
      {children}
    </button>
  )
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...linkProps
}: LinkProps & ButtonAppearance): ReactElement {
  return (
    <Link className={clsx(getClassName({ variant, size }), className)} {...linkProps}>
      {Icon && <Icon size={16} />}
      {children}
    </Link>
  )
}

type IconButtonProps = Omit<ButtonProps, 'children'> & { icon: LucideIcon; label: string }

export function IconButton({ label, className, ...buttonProps }: IconButtonProps): ReactElement {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      title={label}
      className={clsx(styles.iconOnly, className)}
      {...buttonProps}
    />
  )
}
