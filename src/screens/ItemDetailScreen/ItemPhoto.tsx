import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DarkModal } from '@/components/screen/DarkModal';
import { Touchable } from '@/components/Touchable';
import type { Item } from '@/domain/records';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createStyles } from '@/themes/ThemeContext';
import { radii } from '@/themes/tokens';

/** Renders nothing when the file is missing; the heading then shows the item's icon. */
export function ItemPhoto({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoUri = usePhotoUri();
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const uri = getPhotoUri(item);
  if (!uri || uri === missingUri) return null;

  return (
    <>
      <Touchable
        label={t('photo.view', { name: item.name })}
        onPress={() => setIsExpanded(true)}
        style={styles.frame}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          onError={() => setMissingUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isExpanded && (
        <DarkModal title={item.name} onClose={() => setIsExpanded(false)}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('photo.of', { name: item.name })}
            contentFit="contain"
            style={styles.expanded}
          />
        </DarkModal>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: colors.surfaceMuted,
  },
  expanded: { flex: 1 },
}));
