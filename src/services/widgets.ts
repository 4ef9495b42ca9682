import type { ItemIcon } from '@/domain/categories';
import type { Timestamp } from '@/domain/records';
import type { WidgetColors } from '@/themes/widgetTokens';

/** The names under which app.config.ts declares the widgets on both platforms. */
export const WIDGET_NAMES = ['ItemWidget', 'MonthWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetIcon = ItemIcon | 'wallet' | 'lock' | 'plus' | 'refresh';

/**
 * What a widget draws, translated and formatted. Absent parts are omitted and never null, because
 * iOS stores this in a property list, which has no null.
 */
export interface WidgetContent {
  icon: WidgetIcon;
  title: string;
  figure?: string;
  caption: string;
  /** `ratio` is from 0 to 1. */
  meter?: { ratio: number; label: string };
  action?: { label: string; accessibilityLabel: string; url: string };
  /** Opened by a tap outside `action`. */
  url: string;
  accessibilityLabel: string;
  colors: WidgetColors;
}

export interface WidgetEntry {
  startsAt: Timestamp;
  content: WidgetContent;
}

/** In ascending order of `startsAt`. Each entry is shown until the next one starts. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export type WidgetSnapshot = Record<WidgetName, WidgetTimeline>;

export interface WidgetUpdater {
  update(snapshot: WidgetSnapshot): Promise<void>;
}
