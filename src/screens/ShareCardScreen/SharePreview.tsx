import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { OutlinedCard } from '@/components/OutlinedCard';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { showToast } from '@/components/Toast';
import type { ItemSummary } from '@/domain/costs';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { shareCardSize } from '@/themes/shareCardTokens';
import { radii, spacing } from '@/themes/tokens';

import { ShareCard } from './ShareCard';
import { buildShareContent } from './shareContent';

type ShareFormat = 'image' | 'text';

const MAX_CARD_WIDTH = 400;

/** A multiple of 4, so that the 4:5 card is a whole number of points high. */
function calculateCardWidth(windowWidth: number): number {
  return Math.min(MAX_CARD_WIDTH, Math.floor((windowWidth - 2 * spacing.gutter) / 4) * 4);
}

interface SharePreviewProps {
  summary: ItemSummary;
  onBack(): void;
}

export function SharePreview({ summary, onBack }: SharePreviewProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const getPhotoUri = usePhotoUri();
  const { shareSheet } = useServices();
  const { width } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const content = buildShareContent(summary, { t, formatters, today });
  const description = [content.name, content.figure, content.caption, content.counts].join(', ');

  function shareImage(): Promise<void> {
    return shareSheet.shareImage({
      name: `wellworn-${today}.png`,
      view: cardRef,
      pixelWidth: shareCardSize.width * shareCardSize.pixelRatio,
      pixelHeight: shareCardSize.height * shareCardSize.pixelRatio,
    });
  }

  const share = useMutation({
    mutationFn: (format: ShareFormat) =>
      format === 'image' ? shareImage() : shareSheet.shareText(content.summaryText),
    gcTime: 0,
    onError: () => showToast({ message: t('share.failed'), isError: true }),
  });

  function openShareSheet(format: ShareFormat): void {
    // Android rejects a second request while its sheet is opening.
    if (!share.isPending) share.mutate(format);
  }

  return (
    <Screen
      topBar={<TopBar title={t('share.title')} onBack={onBack} />}
      hero={
        // The frame rounds the preview only, so that the image has no transparent corners.
        <View
          accessible
          role="img"
          aria-label={t('share.preview', { description })}
          style={styles.frame}
        >
          <ShareCard
            ref={cardRef}
            content={content}
            item={summary.item}
            photoUri={getPhotoUri(summary.item)}
            width={calculateCardWidth(width)}
          />
        </View>
      }
      footer={
        <Button
          label={t('share.image')}
          icon="share-variant-outline"
          isBusy={share.isPending && share.variables === 'image'}
          onPress={() => openShareSheet('image')}
        />
      }
    >
      <Section
        title={t('share.summary')}
        accessory={
          <TextButton label={t('share.text')} icon="text" onPress={() => openShareSheet('text')} />
        }
      >
        <OutlinedCard>
          <AppText selectable>{content.summaryText}</AppText>
        </OutlinedCard>
      </Section>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('share.notesExcluded')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
});
