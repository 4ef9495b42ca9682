import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TRACKING_MODES, type TrackingMode } from '@/domain/records';

import { SegmentedControl } from './SegmentedControl';

interface TrackingModeControlProps {
  value: TrackingMode;
  onChange(mode: TrackingMode): void;
}

export function TrackingModeControl({ value, onChange }: TrackingModeControlProps): ReactNode {
  const { t } = useTranslation();
  const options = TRACKING_MODES.map((mode) => ({ value: mode, label: t(`units.${mode}.mode`) }));
  return (
    <SegmentedControl
      label={t('units.modeLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
