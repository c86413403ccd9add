import { formatterFor } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { Language } from '@/locales/languages';

export type Format = ReturnType<typeof formatterFor>;

// Building an Intl formatter for every list row is slow.
const formatters = new Map<Language, Format>();

export function useFormat(): Format {
  const t = useT();
  const format = formatters.get(t.language) ?? formatterFor(t);
  formatters.set(t.language, format);
  return format;
}
