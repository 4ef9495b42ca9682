import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import { CurrencySheet } from '@/components/sheet/CurrencySheet';
import { TRACKING_MODES } from '@/domain/records';
import type { ImportOptions } from '@/formats/csv/importTypes';
import { getTrackingMode } from '@/formats/csv/readRows';

interface ItemSettingsProps {
  options: ImportOptions;
  onChange(changes: Partial<ImportOptions>): void;
}

/** The tracking mode and the currency, for rows that do not name their own. */
export function ItemSettings({ options, onChange }: ItemSettingsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'trackingMode' | 'currency' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const trackingMode = getTrackingMode(options);
  const isModeEditable = !options.roles.includes('trackingMode');
  if (!isModeEditable && options.roles.includes('currency')) return null;

  return (
    <>
      <SettingsGroup>
        {isModeEditable && (
          <SettingsRow
            label={t('units.modeLabel')}
            value={t(`units.${trackingMode}.mode`)}
            onPress={() => setOpenSheet('trackingMode')}
          />
        )}
        <SettingsRow
          label={t('import.review.currency')}
          description={t('import.review.currencyHint')}
          value={options.currency}
          onPress={() => setOpenSheet('currency')}
        />
      </SettingsGroup>
      {openSheet === 'trackingMode' && (
        <ChoiceSheet
          title={t('units.modeLabel')}
          choices={TRACKING_MODES.map((mode) => ({ value: mode, label: t(`units.${mode}.mode`) }))}
          value={trackingMode}
          onSelect={(mode) => onChange({ trackingMode: mode })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={options.currency}
          onSelect={(currency) => onChange({ currency })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
