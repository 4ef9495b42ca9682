import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { ItemAvatar } from '@/components/ItemAvatar';
import type { Item } from '@/domain/records';
import { shareCardSize } from '@/themes/shareCardTokens';
import { ThemeContext } from '@/themes/ThemeContext';
import { lightTheme } from '@/themes/themes';
import { sizes, spacing } from '@/themes/tokens';

import { CardText } from './CardText';
import { GoalDots } from './GoalDots';
import type { ShareContent, ShareFact } from './shareContent';

const CONTENT_WIDTH = shareCardSize.width - 2 * shareCardSize.padding;
const MAX_SHORT_NAME_LENGTH = 36;
// Enough for 80 full-width characters.
const MAX_NAME_LINE_COUNT = 6;
const GRADIENT_STOPS = lightTheme.cardGradient.map((color) => ({ color }));

function Facts({ facts, scale }: { facts: readonly ShareFact[]; scale: number }): ReactNode {
  const columnWidth = CONTENT_WIDTH / facts.length;
  return (
    <View style={[styles.facts, { paddingTop: spacing.lg * scale }]}>
      {facts.map(({ label, value }) => (
        <View key={label} style={styles.flexible}>
          <CardText variant="detail" color="onCardMuted" scale={scale}>
            {label}
          </CardText>
          <CardText variant="fact" maxWidth={columnWidth - spacing.sm} scale={scale}>
            {value}
          </CardText>
        </View>
      ))}
    </View>
  );
}

interface ShareCardProps {
  ref: Ref<View>;
  content: ShareContent;
  item: Pick<Item, 'category' | 'icon'>;
  photoUri: string | null;
  /** Every length on the card is proportional to it, so each device gives the same image. */
  width: number;
}

export function ShareCard({ ref, content, item, photoUri, width }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const scale = width / shareCardSize.width;
  const cardLayout = {
    width,
    height: shareCardSize.height * scale,
    padding: shareCardSize.padding * scale,
  };
  const rowGap = { gap: spacing.md * scale };

  return (
    <ThemeContext value={lightTheme}>
      {/* Android drops a view that only lays out its children, and then cannot capture it. */}
      <View ref={ref} collapsable={false} style={[styles.card, cardLayout]}>
        <GradientFill stops={GRADIENT_STOPS} direction="diagonal" />
        <View style={[styles.heading, rowGap]}>
          <ItemAvatar item={item} photoUri={photoUri} size={sizes.input * scale} />
          <View style={styles.flexible}>
            <CardText
              variant={content.name.length > MAX_SHORT_NAME_LENGTH ? 'longName' : 'name'}
              numberOfLines={MAX_NAME_LINE_COUNT}
              scale={scale}
            >
              {content.name}
            </CardText>
            {content.status && (
              <CardText variant="detail" color="onCardMuted" scale={scale}>
                {content.status}
              </CardText>
            )}
          </View>
        </View>
        <View style={{ gap: spacing.lg * scale }}>
          <View style={{ marginBottom: spacing.xs * scale }}>
            <CardText variant="figure" color="cardAccent" maxWidth={CONTENT_WIDTH} scale={scale}>
              {content.figure}
            </CardText>
            <CardText variant="caption" scale={scale}>
              {content.caption}
            </CardText>
          </View>
          {content.goalRatio === null ? (
            <Facts facts={content.facts} scale={scale} />
          ) : (
            <GoalDots ratio={content.goalRatio} width={CONTENT_WIDTH * scale} />
          )}
          <View style={[styles.footer, rowGap]}>
            <View style={styles.flexible}>
              <CardText variant="detail" color="onCardMuted" scale={scale}>
                {content.counts}
              </CardText>
            </View>
            <CardText variant="brand" color="onCardMuted" scale={scale}>
              {t('common.appName')}
            </CardText>
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', backgroundColor: lightTheme.cardGradient[0] },
  heading: { flexDirection: 'row', alignItems: 'center' },
  facts: { flexDirection: 'row', borderTopWidth: 1, borderColor: lightTheme.colors.cardDivider },
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  flexible: { flex: 1 },
});
