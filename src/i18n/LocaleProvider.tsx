import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';

const FormattersContext = createContext<Formatters>(createFormatters('en-US'));

export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}

interface LocaleProviderProps {
  locale: string;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: LocaleProviderProps): ReactNode {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => createFormatters(locale), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
