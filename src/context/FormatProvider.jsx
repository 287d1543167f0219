import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatContext, createFormat } from './useFormat.js';

/** One set of formatters for the whole app, since nearly every row words something. */
export const FormatProvider = ({ device, children }) => {
  const { t, i18n } = useTranslation();
  const locale = device.getLocale().startsWith(i18n.language)
    ? device.getLocale()
    : i18n.language;
  const format = useMemo(() => createFormat(locale, t), [locale, t]);

  return (
    <FormatContext.Provider value={format}>{children}</FormatContext.Provider>
  );
};
