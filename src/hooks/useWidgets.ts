import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { buildWidgetSnapshot, type WidgetInput } from '@/formats/widgetSnapshot';
import { useServices } from '@/services/ServicesContext';

import { useWidgetInput } from './useWidgetInput';
import { useWidgetTaps } from './useWidgetTaps';

/** Keeps the home-screen widgets in step with the data, and handles taps on their "+1". */
export function useWidgets(): void {
  const { widgetUpdater } = useServices();
  const logUseToken = useWidgetTaps();
  const input = useWidgetInput();
  const sentJson = useRef<string | null>(null);

  useEffect(() => {
    if (logUseToken === null) return;
    const widgetInput: WidgetInput = { ...input, logUseToken };

    function updateWidgets(): void {
      const snapshot = buildWidgetSnapshot(widgetInput);
      const json = JSON.stringify(snapshot);
      if (json === sentJson.current) return;
      sentJson.current = json;
      widgetUpdater.update(snapshot).catch(() => {
        sentJson.current = null;
      });
    }
    updateWidgets();

    // Retries a failed update, and follows a change of time zone, which moves every midnight.
    const subscription = AppState.addEventListener('change', updateWidgets);
    return () => subscription.remove();
  }, [input, logUseToken, widgetUpdater]);
}
