import type { ComponentProps, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'outline' | 'danger' | 'link';
  icon?: IconType;
}

export function Button({
  variant = 'outline',
  icon: Icon,
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button type="button" className={`button ${variant}`} {...props}>
      {Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...props
}: ComponentProps<'button'> & { icon: IconType; label: string }): ReactNode {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
      <Icon aria-hidden />
    </button>
  );
}
