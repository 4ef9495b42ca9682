import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ItemAvatar } from '@/components/ItemAvatar';
import { Sheet } from '@/components/sheet/Sheet';
import { Touchable } from '@/components/Touchable';
import { getItemStyle, ITEM_ICONS } from '@/domain/categories';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import type { ItemFormValues } from './itemForm';

export function IconPicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoUri = usePhotoUri();
  const { values, setFieldValue } = useFormikContext<ItemFormValues>();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIcon = getItemStyle(values).icon;

  return (
    <>
      <Touchable label={t('editor.changeIcon')} onPress={() => setIsOpen(true)}>
        <ItemAvatar item={values} photoUri={getPhotoUri(values)} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('editor.icon')} onClose={() => setIsOpen(false)}>
          <View style={styles.grid}>
            {ITEM_ICONS.map((icon) => (
              <Touchable
                key={icon}
                label={t(`icons.${icon}`)}
                role="radio"
                aria-checked={icon === selectedIcon}
                onPress={() => {
                  void setFieldValue('icon', icon);
                  setIsOpen(false);
                }}
                style={styles.cell}
              >
                {icon === selectedIcon ? (
                  <ItemAvatar item={values} size={sizes.input} />
                ) : (
                  <View style={styles.circle}>
                    <Icon name={icon} size={24} color="onSurfaceMuted" />
                  </View>
                )}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
  circle: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
