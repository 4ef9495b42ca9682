import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';

import { fitWidgetFontSize } from '@/components/fitWidgetFontSize';
import { Touchable } from '@/components/Touchable';
import type { WidgetContent } from '@/services/widgets';
import { createStyles, useTheme } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';
import { widgetSizes, widgetTypography, type WidgetTextVariant } from '@/themes/widgetTokens';

const TEXT_WIDTH = widgetSizes.side - 2 * widgetSizes.padding;

interface WidgetTextProps {
  text: string;
  variant: WidgetTextVariant;
  color: string;
  lineCount?: number;
}

/** Like the widget's own text, it does not follow the user's text size. */
function WidgetText({ text, variant, color, lineCount = 1 }: WidgetTextProps): ReactNode {
  const { fontFamily } = widgetTypography[variant];
  const fontSize = fitWidgetFontSize(text, variant, TEXT_WIDTH * lineCount);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={{ fontFamily, fontSize, color }}
    >
      {text}
    </Text>
  );
}

function WidgetFace({ content, scale }: { content: WidgetContent; scale: number }): ReactNode {
  const styles = useStyles();
  const { icon, title, figure, caption, action, meter } = content;
  const colors = content.colors[useTheme().colorScheme];
  return (
    <View style={[styles.widget, { backgroundColor: colors.background, transform: [{ scale }] }]}>
      <View style={styles.header}>
        <View style={[styles.circle, { backgroundColor: colors.iconBackground }]}>
          <MaterialCommunityIcons name={icon} size={widgetSizes.icon} color={colors.icon} />
        </View>
        {action && (
          <View style={[styles.circle, { backgroundColor: colors.accentBackground }]}>
            <WidgetText text={action.label} variant="action" color={colors.accent} />
          </View>
        )}
        {meter && (
          <View style={styles.meter}>
            <WidgetText text={meter.label} variant="caption" color={colors.caption} />
            <View style={[styles.bar, { backgroundColor: colors.accentBackground }]}>
              <View
                style={[
                  styles.bar,
                  { width: widgetSizes.meterWidth * meter.ratio, backgroundColor: colors.accent },
                ]}
              />
            </View>
          </View>
        )}
      </View>
      <View>
        <WidgetText text={title} variant="title" color={colors.text} lineCount={figure ? 1 : 2} />
        {!!figure && <WidgetText text={figure} variant="figure" color={colors.text} />}
        <WidgetText text={caption} variant="caption" color={colors.caption} />
      </View>
    </View>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  onPress(): void;
}

/** Shrinks on a narrow phone, so that two previews fit side by side. */
export function WidgetPreview({ content, onPress }: WidgetPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const side = Math.min(widgetSizes.side, (rowWidth - spacing.md) / 2);
  return (
    <Touchable
      label={t('widgets.preview', { content: content.accessibilityLabel })}
      onPress={onPress}
      style={[styles.frame, { width: side, height: side }]}
    >
      <WidgetFace content={content} scale={side / widgetSizes.side} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  widget: {
    width: widgetSizes.side,
    height: widgetSizes.side,
    justifyContent: 'space-between',
    padding: widgetSizes.padding,
    borderRadius: widgetSizes.radius,
    boxShadow: `0 0 0 1px ${colors.border}, 0 10px 24px ${colors.shadow}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  circle: {
    width: widgetSizes.circle,
    height: widgetSizes.circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  meter: { alignItems: 'flex-end', gap: spacing.xs },
  bar: { width: widgetSizes.meterWidth, height: widgetSizes.meterHeight, borderRadius: radii.full },
}));
