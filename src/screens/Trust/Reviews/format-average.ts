import i18next from 'i18next';

export const formatAverage = (stars: number) =>
  stars.toLocaleString(i18next.language, {minimumFractionDigits: 1});
