import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={{
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The indicator alone, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="primaryText" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textMuted" />
  );
}
