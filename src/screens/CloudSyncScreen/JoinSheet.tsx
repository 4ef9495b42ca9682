import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRetryAfterMs, isNotFoundError, isRateLimitError } from '@/api/apiErrors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { InputBox } from '@/components/form/InputBox';
import { playSuccessHaptic } from '@/components/haptics';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { showToast } from '@/components/Toast';
import { useAppSelector } from '@/store/hooks';
import { selectIsSyncEnabled } from '@/store/syncSelectors';
import { parseCode } from '@/sync/codes';
import type { SyncEngine } from '@/sync/syncEngine';
import { countOtherDevices } from '@/sync/syncGroup';

const MINUTE_MS = 60_000;

interface JoinSheetProps {
  engine: SyncEngine;
  onClose(): void;
}

function JoinForm({ engine, onClose }: JoinSheetProps): ReactNode {
  const { t } = useTranslation();
  const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [otherDeviceCount, setOtherDeviceCount] = useState(0);
  const code = parseCode(text);

  function showError(error: Error): void {
    const minuteCount = Math.max(Math.ceil(getRetryAfterMs(error) / MINUTE_MS), 1);
    setOtherDeviceCount(0);
    if (isNotFoundError(error)) {
      setErrorMessage(t('sync.join.unknown'));
    } else if (isRateLimitError(error)) {
      setErrorMessage(t('sync.join.rateLimited', { count: minuteCount }));
    } else {
      setErrorMessage(t('sync.connectionError'));
    }
  }

  const join = useMutation({
    mutationFn: (linkCode: string) => engine.joinGroup(linkCode),
    gcTime: 0,
    onError: showError,
    onSuccess() {
      playSuccessHaptic();
      showToast({ message: t('sync.join.joined') });
    },
  });
  const deviceCheck = useMutation({
    mutationFn: () => countOtherDevices(engine.session),
    gcTime: 0,
    onError: showError,
  });
  const isBusy = deviceCheck.isPending || join.isPending;

  function joinGroup(): void {
    if (code) join.mutate(code, { onSuccess: onClose });
  }

  function submitCode(): void {
    setErrorMessage(code ? undefined : t('sync.join.malformed'));
    if (!code || isBusy) return;
    deviceCheck.mutate(undefined, {
      onSuccess: (count) => (count > 0 ? setOtherDeviceCount(count) : joinGroup()),
    });
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  if (otherDeviceCount > 0) {
    return (
      <Confirmation
        message={t('sync.join.leaveBehind', { count: otherDeviceCount })}
        confirmLabel={t('sync.join.confirm')}
        isBusy={isBusy}
        onConfirm={joinGroup}
        onCancel={() => setOtherDeviceCount(0)}
      />
    );
  }
  return (
    <>
      <AppText color="onSurfaceMuted">{t('sync.join.instructions')}</AppText>
      <Field
        label={t('sync.join.field')}
        hint={t(isSyncEnabled ? 'sync.join.hint' : 'sync.join.hintWhileOff')}
        error={errorMessage}
      >
        <InputBox
          label={t('sync.join.field')}
          value={text}
          isInvalid={!!errorMessage}
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
          onChangeText={changeText}
          onSubmitEditing={submitCode}
        />
      </Field>
      <Button label={t('sync.join.submit')} isBusy={isBusy} onPress={submitCode} />
    </>
  );
}

export function JoinSheet({ engine, onClose }: JoinSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sync.join.title')} onClose={onClose}>
      <JoinForm engine={engine} onClose={onClose} />
    </Sheet>
  );
}
