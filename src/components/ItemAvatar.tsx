import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemStyle } from '@/domain/categories';
import type { Item } from '@/domain/records';
import { useTheme } from '@/themes/ThemeContext';
import { getCategoryColor } from '@/themes/themes';
import { radii, sizes } from '@/themes/tokens';

import { Icon } from './Icon';

interface ItemAvatarProps {
  item: Pick<Item, 'category' | 'icon'>;
  photoUri?: string | null;
  size?: number;
}

/** The photo covers the icon, so the icon shows when the file is missing. */
export function ItemAvatar({
  item,
  photoUri,
  size = sizes.touchTarget,
}: ItemAvatarProps): ReactNode {
  const theme = useTheme();
  const { icon, colorIndex } = getItemStyle(item);
  const backgroundColor = getCategoryColor(theme, colorIndex);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color="onPrimary" size={size / 2} />
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
