import type { ReactNode } from 'react';

import { Icon } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
  checkedColor?: 'primary' | 'success';
  size?: number;
}

/** The look of a checkbox or a radio button, for a row that is itself the control. */
export function CheckCircle({
  isChecked,
  checkedColor = 'primary',
  size = 22,
}: CheckCircleProps): ReactNode {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      color={isChecked ? checkedColor : 'onSurfaceMuted'}
      size={size}
    />
  );
}
