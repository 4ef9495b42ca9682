import {
  Circle,
  HStack,
  Image,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent } from '@/services/widgets';
import type { widgetSizes, widgetTypography } from '@/themes/widgetTokens';

import type { SfSymbol } from './sfSymbols';

export interface IosWidgetProps {
  content: WidgetContent;
  symbol: SfSymbol;
  sizes: typeof widgetSizes;
  typography: typeof widgetTypography;
}

/**
 * The `'widget'` directive compiles this function to a string that the widget extension evaluates.
 * It can use only its arguments and `@expo/ui`, and no syntax that needs a Babel helper (spread).
 * The extension applies the modifiers of a `Text` twice, so they must be idempotent.
 */
export function IosWidget(
  props: Partial<IosWidgetProps>,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const { content, symbol, sizes, typography } = props;
  // WidgetKit's placeholder has no props.
  if (!content || !sizes || !typography) {
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Image systemName="tag.fill" />
      </ZStack>
    );
  }

  const { action, meter } = content;
  const colors = content.colors[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  // iOS 16 has no content margins or container background, and ignores links in a small widget.
  const isIos16 = environment.widgetContentMargins === undefined;
  // A tinted Home Screen keeps only opacity, so an opaque circle would hide its content.
  const circleOpacity = environment.widgetRenderingMode === 'fullColor' ? 1 : 0.2;
  const circleFrame = frame({ width: sizes.circle, height: sizes.circle });

  const icon = (
    <ZStack modifiers={[circleFrame, accessibilityHidden(true)]}>
      <Circle modifiers={[foregroundStyle(colors.iconBackground), opacity(circleOpacity)]} />
      <Image systemName={symbol} size={sizes.icon * 0.85} color={colors.icon} />
    </ZStack>
  );

  const actionLink = action && !(isSmall && isIos16) && (
    <Link destination={action.url} modifiers={[accessibilityLabel(action.accessibilityLabel)]}>
      <ZStack modifiers={[circleFrame]}>
        <Circle modifiers={[foregroundStyle(colors.accentBackground), opacity(circleOpacity)]} />
        <Text
          modifiers={[
            font({ size: typography.action.fontSize, weight: 'semibold' }),
            foregroundStyle(colors.accent),
          ]}
        >
          {action.label}
        </Text>
      </ZStack>
    </Link>
  );

  const captionModifiers = [
    font({ size: typography.caption.fontSize }),
    foregroundStyle(colors.caption),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];

  const meterBar = meter && (
    <VStack
      alignment="trailing"
      spacing={4}
      modifiers={[frame({ width: sizes.meterWidth }), accessibilityHidden(true)]}
    >
      <Text modifiers={captionModifiers}>{meter.label}</Text>
      <ProgressView value={meter.ratio} modifiers={[tint(colors.accent)]} />
    </VStack>
  );

  const text = (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[accessibilityElement('ignore'), accessibilityLabel(content.accessibilityLabel)]}
    >
      <Text
        modifiers={[
          font({ size: typography.title.fontSize, weight: 'semibold' }),
          foregroundStyle(colors.text),
          lineLimit(content.figure && isSmall ? 1 : 2),
          minimumScaleFactor(0.8),
        ]}
      >
        {content.title}
      </Text>
      {content.figure !== undefined && (
        <Text
          modifiers={[
            font({ size: typography.figure.fontSize * (isSmall ? 1 : 1.6), weight: 'bold' }),
            foregroundStyle(colors.text),
            lineLimit(1),
            minimumScaleFactor(0.3),
          ]}
        >
          {content.figure}
        </Text>
      )}
      <Text modifiers={captionModifiers}>{content.caption}</Text>
    </VStack>
  );

  const rootModifiers = [
    padding({ all: isIos16 ? sizes.padding : 0 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    isIos16 ? background(colors.background) : containerBackground(colors.background, 'widget'),
    widgetURL(content.url),
  ];

  return isSmall ? (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      <HStack spacing={0}>
        {icon}
        <Spacer minLength={0} />
        {actionLink}
        {meterBar}
      </HStack>
      <Spacer minLength={0} />
      {text}
    </VStack>
  ) : (
    <HStack spacing={sizes.padding} modifiers={rootModifiers}>
      {icon}
      {text}
      <Spacer minLength={0} />
      {actionLink}
      {meterBar}
    </HStack>
  );
}
