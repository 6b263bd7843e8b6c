import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ptBR} from 'date-fns/locale/pt-BR';
import type {Language} from '@vairolar/core/language';

const STYLES = {
  pt: {pattern: "EEE, d 'de' MMMM, 'às' HH:mm", locale: ptBR},
  en: {pattern: "EEEE, d MMMM 'at' HH:mm", locale: enUS},
};

export const formatInstant = (
  instant: Date,
  timeZone: string,
  language: Language,
) => {
  const {pattern, locale} = STYLES[language];
  return format(instant, pattern, {locale, in: tz(timeZone)});
};
