import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerDevMenuItems, type ExpoDevMenuItem } from 'expo-dev-client';
import { Alert, DevSettings } from 'react-native';

import { tokenStorage } from '@/device/tokenStorage';
import { addDays, toCalendarDate } from '@/domain/dates';

import {
  OPTION_CHOICES,
  OPTION_NAMES,
  parseOptions,
  type DevOptions,
  type OptionName,
  type OptionTexts,
} from '../options';

const OPTIONS_KEY = 'dev/options';

/** The values that each menu item steps through. The first is the default. */
function listMenuChoices(): Record<OptionName, readonly string[]> {
  const today = toCalendarDate(new Date());
  return {
    ...OPTION_CHOICES,
    date: ['', ...[1, 7, 31, 366].map((dayCount) => addDays(today, dayCount))],
    locale: [
      '',
      'en-US',
      'en-GB',
      'es-ES',
      'fr-FR',
      'de-DE',
      'de-CH',
      'pt-BR',
      'ja-JP',
      'zh-Hans-CN',
    ],
    textScale: ['1', '2', '3.1'],
    api: [
      '',
      'none',
      ...(process.env.EXPO_PUBLIC_API_URL ? [process.env.EXPO_PUBLIC_API_URL] : []),
    ],
  };
}

async function reloadWithOptions(texts: OptionTexts): Promise<void> {
  await AsyncStorage.setItem(OPTIONS_KEY, JSON.stringify(texts));
  DevSettings.reload();
}

function createOptionItem(name: OptionName, texts: OptionTexts): ExpoDevMenuItem {
  const choices = listMenuChoices()[name];
  const text = texts[name] ?? choices[0] ?? '';
  const nextText = choices[(choices.indexOf(text) + 1) % choices.length];
  return {
    name: `${name}: ${text || 'default'} → ${nextText || 'default'}`,
    callback: () => reloadWithOptions({ ...texts, [name]: nextText }),
  };
}

/** A data set is seeded only into empty storage, so changing it takes effect after this. */
function createEraseItem(texts: OptionTexts): ExpoDevMenuItem {
  async function eraseData(): Promise<void> {
    await AsyncStorage.clear();
    await tokenStorage.clear();
    await reloadWithOptions(texts);
  }

  return {
    name: 'Erase all data and load the data set',
    callback: () =>
      Alert.alert('Erase all data on this device?', undefined, [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Erase', style: 'destructive', onPress: eraseData },
      ]),
  };
}

/** Adds an item per option to the dev menu, and resolves with the stored options. */
export async function loadMenuOptions(): Promise<DevOptions> {
  const texts: OptionTexts = JSON.parse((await AsyncStorage.getItem(OPTIONS_KEY)) ?? '{}');
  await registerDevMenuItems([
    ...OPTION_NAMES.map((name) => createOptionItem(name, texts)),
    createEraseItem(texts),
  ]);
  return parseOptions(texts);
}
