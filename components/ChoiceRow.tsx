import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';

const INDICATORS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: keyof typeof INDICATORS;
  isChecked: boolean;
}

/** A list row that is a radio button or a checkbox. */
export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const indicator = INDICATORS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={indicator} size={26} color={isChecked ? 'primary' : 'controlBorder'} />}
    />
  );
}
