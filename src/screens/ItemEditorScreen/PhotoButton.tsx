import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useFormField } from '@/components/form/useFormField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useHasPlus } from '@/hooks/useEntitlement';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { CameraCapture } from './CameraCapture';
import { PhotoSheet } from './PhotoSheet';

type Step = 'closed' | 'paywall' | 'sources' | 'camera';

/** Sets the form's `photoPath`. `usePhotoCleanup` deletes the files that end up unused. */
export function PhotoButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const { value: photoPath, setValue } = useFormField<string | null>('photoPath');
  const [step, setStep] = useState<Step>('closed');
  const hasPhoto = hasPlus && photoPath !== null;
  const label = hasPhoto ? t('photo.change') : t('photo.add');

  // On return from the paywall, a purchase continues to the choice of source.
  useFocusEffect(
    useCallback(() => {
      const nextStep = hasPlus ? 'sources' : 'closed';
      setStep((currentStep) => (currentStep === 'paywall' ? nextStep : currentStep));
    }, [hasPlus]),
  );

  function openPaywall(): void {
    Keyboard.dismiss();
    setStep('paywall');
    navigation.navigate('Paywall');
  }

  function changePhoto(nextPath: string | null): void {
    setValue(nextPath);
    setStep('closed');
  }

  return (
    <>
      <Touchable
        label={hasPlus ? label : `${label}, ${t('common.plus')}`}
        onPress={hasPlus ? () => setStep('sources') : openPaywall}
        style={styles.button}
      >
        <Icon name={hasPhoto ? 'camera' : 'camera-outline'} color="primary" size={22} />
        {!hasPlus && (
          <View style={styles.badge}>
            <Badge label={t('common.plus')} tone="warning" />
          </View>
        )}
      </Touchable>
      {step === 'sources' && (
        <PhotoSheet
          hasPhoto={hasPhoto}
          onChange={changePhoto}
          onOpenCamera={() => setStep('camera')}
          onClose={() => setStep('closed')}
        />
      )}
      {step === 'camera' && (
        <CameraCapture onSave={changePhoto} onClose={() => setStep('closed')} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.input,
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { marginBottom: spacing.xs / 2 },
}));
