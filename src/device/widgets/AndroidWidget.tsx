import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { fitWidgetFontSize } from '@/components/fitWidgetFontSize';
import type { WidgetContent } from '@/services/widgets';
import {
  widgetSizes,
  widgetTypography,
  type WidgetPalette,
  type WidgetTextVariant,
} from '@/themes/widgetTokens';

/** The name of a font file that app.config.ts copies to the Android assets. */
const ICON_FONT = 'MaterialCommunityIcons';
const MIN_SCALE = 0.6;

interface AndroidWidgetProps {
  content: WidgetContent;
  colorScheme: 'light' | 'dark';
  size: Pick<WidgetInfo, 'width' | 'height'>;
}

/** The library calls this as a plain function and draws a bitmap: no hooks and no fragments. */
function AndroidWidget({ content, colorScheme, size }: AndroidWidgetProps): JSX.Element {
  const { icon, title, figure, caption, action, meter } = content;
  const colors = content.colors[colorScheme] as Record<keyof WidgetPalette, HexColor>;
  // Cell sizes differ between launchers and orientations.
  const scale = Math.max(
    MIN_SCALE,
    Math.min(1, Math.min(size.width, size.height) / widgetSizes.side),
  );
  const textWidth = Math.max(widgetSizes.side, size.width / scale) - 2 * widgetSizes.padding;
  const meterWidth = widgetSizes.meterWidth * scale;
  const barStyle = { height: widgetSizes.meterHeight, borderRadius: widgetSizes.meterHeight / 2 };

  function getCircleStyle(backgroundColor: HexColor): FlexWidgetStyle {
    const diameter = widgetSizes.circle * scale;
    return {
      width: diameter,
      height: diameter,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: diameter / 2,
      backgroundColor,
    };
  }

  function renderText(
    text: string,
    variant: WidgetTextVariant,
    color: HexColor,
    lineCount = 1,
  ): JSX.Element {
    const fontSize = fitWidgetFontSize(text, variant, textWidth * lineCount) * scale;
    return (
      <TextWidget
        text={text}
        maxLines={lineCount}
        truncate="END"
        allowFontScaling={false}
        style={{ fontFamily: widgetTypography[variant].fontFamily, fontSize, color }}
      />
    );
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: widgetSizes.padding * scale,
        borderRadius: widgetSizes.radius,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={getCircleStyle(colors.iconBackground)}>
          <TextWidget
            text={String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon]))}
            allowFontScaling={false}
            style={{
              fontFamily: ICON_FONT,
              fontSize: widgetSizes.icon * scale,
              color: colors.icon,
            }}
          />
        </FlexWidget>
        <FlexWidget style={{ flex: 1 }} />
        {action && (
          <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: action.url }}
            accessibilityLabel={action.accessibilityLabel}
            style={getCircleStyle(colors.accentBackground)}
          >
            {renderText(action.label, 'action', colors.accent)}
          </FlexWidget>
        )}
        {meter && (
          <FlexWidget style={{ alignItems: 'flex-end', flexGap: 4 }}>
            {renderText(meter.label, 'caption', colors.caption)}
            <FlexWidget
              style={{ ...barStyle, width: meterWidth, backgroundColor: colors.accentBackground }}
            >
              <FlexWidget
                style={{
                  ...barStyle,
                  width: meterWidth * meter.ratio,
                  backgroundColor: colors.accent,
                }}
              />
            </FlexWidget>
          </FlexWidget>
        )}
      </FlexWidget>
      <FlexWidget style={{ flex: 1 }} />
      {renderText(title, 'title', colors.text, figure ? 1 : 2)}
      {figure && renderText(figure, 'figure', colors.text)}
      {renderText(caption, 'caption', colors.caption)}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  size: AndroidWidgetProps['size'],
): WidgetRepresentation {
  return {
    light: <AndroidWidget content={content} colorScheme="light" size={size} />,
    dark: <AndroidWidget content={content} colorScheme="dark" size={size} />,
  };
}
