import { Platform } from 'react-native';
import {
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { SYSTEM_LANGUAGE } from '@/domain/records';
import { buildMessageContent } from '@/formats/widgetContent';
import { getCurrentContent } from '@/formats/widgetSnapshot';
import { createI18n } from '@/i18n/createI18n';
import { resolveLocale } from '@/i18n/languages';
import type { WidgetContent, WidgetName } from '@/services/widgets';

import { readDeviceLocale } from '../deviceLocale';
import { renderAndroidWidget } from './AndroidWidget';
import { readSnapshot } from './storedSnapshot';

async function readContent(widgetName: WidgetName): Promise<WidgetContent> {
  // An unreadable snapshot is handled like a missing one: opening the app rewrites it.
  const snapshot = await readSnapshot().catch(() => null);
  if (snapshot) return getCurrentContent(snapshot[widgetName], new Date());
  const { t } = createI18n(resolveLocale(SYSTEM_LANGUAGE, readDeviceLocale()));
  return buildMessageContent('outdated', t);
}

async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  const content = await readContent(widgetInfo.widgetName as WidgetName);
  renderWidget(renderAndroidWidget(content, widgetInfo));
}

/**
 * Registers the headless task that Android runs when a widget is added, resized or due for its
 * periodic update. An entry must call this at module level, because the task mounts no component.
 */
export function registerWidgetTask(): void {
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);
}
