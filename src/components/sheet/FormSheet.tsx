import { Formik, useFormikContext, type FormikValues } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import { Confirmation } from './Confirmation';
import { Sheet } from './Sheet';

function DirtyReporter({ onChange }: { onChange(isDirty: boolean): void }): ReactNode {
  const { dirty } = useFormikContext();
  useEffect(() => onChange(dirty), [dirty, onChange]);
  return null;
}

interface FormSheetProps<Values> {
  title: string;
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Must unmount the sheet, or return a promise that settles when the form may be sent again. */
  onSubmit(values: Values): void | Promise<void>;
  onClose(): void;
  /** The fields and a `SubmitButton`. */
  children: ReactNode;
}

/** A sheet with a Formik form. Closing it with unsaved changes asks first. */
export function FormSheet<Values extends FormikValues>({
  title,
  initialValues,
  schema,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={isConfirmingDiscard ? t('discard.title') : title}
      canSwipeToClose={!isDirty}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <Formik initialValues={initialValues} validationSchema={schema} onSubmit={onSubmit}>
        <>
          <DirtyReporter onChange={setIsDirty} />
          {isConfirmingDiscard ? (
            <Confirmation
              message={t('discard.message')}
              confirmLabel={t('discard.confirm')}
              cancelLabel={t('discard.cancel')}
              isDestructive
              onConfirm={onClose}
              onCancel={() => setIsConfirmingDiscard(false)}
            />
          ) : (
            children
          )}
        </>
      </Formik>
    </Sheet>
  );
}
