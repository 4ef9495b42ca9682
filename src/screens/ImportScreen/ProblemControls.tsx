import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { isInvalidCellCode } from '@/formats/csv/importTypes';
import type { ProblemGroup } from '@/formats/csv/planImport';

interface ProblemControlsProps {
  groups: readonly ProblemGroup[];
  ignoresInvalidCells: boolean;
  onChange(ignoresInvalidCells: boolean): void;
}

export function ProblemControls({
  groups,
  ignoresInvalidCells,
  onChange,
}: ProblemControlsProps): ReactNode {
  const { t } = useTranslation();
  if (groups.length === 0) {
    return (
      <StateMessage
        icon="check"
        title={t('import.problems.noneTitle')}
        message={t('import.problems.noneMessage')}
      />
    );
  }
  if (!groups.some(({ code }) => isInvalidCellCode(code))) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        role="switch"
        label={t('import.problems.ignoreInvalid')}
        description={t('import.problems.ignoreInvalidHint')}
        isChecked={ignoresInvalidCells}
        onPress={() => onChange(!ignoresInvalidCells)}
      />
    </SettingsGroup>
  );
}
