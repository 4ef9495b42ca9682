import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/screen/ListScreen';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useToday';
import { selectCoolingGroups } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { listCoolingRows, type CoolingRow } from './coolingRows';
import { CoolingTotals } from './CoolingTotals';
import { DecidedToggle } from './DecidedToggle';
import { EntryRow } from './EntryRow';
import { NothingOnHold } from './NothingOnHold';
import { ReadyCard } from './ReadyCard';
import { ReminderNotice } from './ReminderNotice';

export function CoolingList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const groups = useAppSelector((state) => selectCoolingGroups(state, today));
  const [isDecidedExpanded, setIsDecidedExpanded] = useState(false);
  // The first row is the panel's header, so that it sits within the panel's rounded top.
  const [firstRow, ...otherRows] = listCoolingRows(groups, isDecidedExpanded);
  const hasEntriesOnHold = groups.ready.length + groups.waiting.length > 0;

  function renderRow(row: CoolingRow): ReactNode {
    if (row.type === 'title') return <Section title={t(`cooling.groups.${row.key}`)} />;
    if (row.type === 'decidedToggle') {
      return (
        <DecidedToggle
          entryCount={groups.decided.length}
          isExpanded={isDecidedExpanded}
          onPress={() => setIsDecidedExpanded(!isDecidedExpanded)}
        />
      );
    }
    const Row = row.type === 'readyCard' ? ReadyCard : EntryRow;
    return (
      <Row
        entry={row.entry}
        today={today}
        onPress={() => navigation.navigate('CoolingEntry', { entryId: row.entry.id })}
      />
    );
  }

  return (
    <ListScreen
      isTabRoot
      hero={<CoolingTotals />}
      panelHeader={
        <>
          {!hasEntriesOnHold && <NothingOnHold />}
          {firstRow && renderRow(firstRow)}
        </>
      }
      rows={otherRows}
      getRowKey={({ key }) => key}
      getRowType={({ type }) => type}
      renderRow={renderRow}
      panelFooter={groups.waiting.length > 0 && <ReminderNotice />}
    />
  );
}
