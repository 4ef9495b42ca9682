import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { useShareAction } from '@/hooks/useShareAction';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { exportItemsCsv } from '@/store/csvThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  const itemCount = useAppSelector(selectItems).length;
  const { startSharing, isSharing, hasFailed } = useShareAction(async () => {
    const content = dispatch(exportItemsCsv(locale, today));
    await shareSheet.shareFile({ name: `wellworn-${today}.csv`, mimeType: 'text/csv', content });
  });

  const topBar = <TopBar title={t('export.title')} onBack={navigation.goBack} />;
  if (itemCount === 0) {
    return (
      <Screen topBar={topBar}>
        <StateMessage
          icon="table-arrow-up"
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage')}
        >
          <Button
            label={t('export.addItem')}
            icon="plus"
            onPress={() => navigation.navigate('ItemEditor')}
          />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen
      topBar={topBar}
      hero={
        <HeroFigure
          label={t('export.label')}
          figure={t('export.items', { count: itemCount })}
          caption={t('export.caption')}
        />
      }
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={t('export.failed')} />}
          <Button
            label={t('export.submit')}
            icon="tray-arrow-up"
            isBusy={isSharing}
            onPress={startSharing}
          />
        </>
      }
    >
      <SettingsGroup title={t('export.contents')}>
        <SettingsRow
          icon="tag-outline"
          label={t('export.details')}
          description={t('export.detailsHint')}
        />
        <SettingsRow
          icon="calculator-variant-outline"
          label={t('export.figures')}
          description={t('export.figuresHint')}
        />
        <SettingsRow
          icon="flag-outline"
          label={t('export.status')}
          description={t('export.statusHint')}
        />
      </SettingsGroup>
      <Notice
        message={t('export.omitted')}
        action={{ label: t('export.openBackup'), onPress: () => navigation.navigate('Backup') }}
      />
    </Screen>
  );
}
