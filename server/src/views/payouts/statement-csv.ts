import {TZDate} from '@date-fns/tz';
import {stringify} from 'csv-stringify/sync';
import {lightFormat} from 'date-fns/lightFormat';
import type {Bilingual, Language} from '@vairolar/core/language';
import {BANKING_ZONE} from '../../rules/money/banking-days';
import type {readStatement} from './statement';

const HEADINGS: Bilingual<string[]> = {
  pt: [
    'Data',
    'Descrição',
    'Sessão',
    'Bruto',
    'Taxa',
    'Reembolso',
    'Líquido',
    'Saque',
  ],
  en: [
    'Date',
    'Description',
    'Session',
    'Gross',
    'Fee',
    'Refund',
    'Net',
    'Payout',
  ],
};

const PAYOUT_BY: Bilingual = {pt: 'Saque por', en: 'Payout by'};

const print = (instant: Date, pattern: string) =>
  lightFormat(new TZDate(instant, BANKING_ZONE), pattern);

/**
 * As a spreadsheet set to Brazil reads it. What leaves the GM is negative, and
 * there is no row of totals, so that any column can be summed.
 */
export const statementCsv = (
  {lines}: Awaited<ReturnType<typeof readStatement>>,
  language: Language,
) =>
  stringify(
    [
      HEADINGS[language],
      ...lines.map(line => [
        print(line.at, 'dd/MM/yyyy'),
        line.session
          ? line.session.title
          : `${PAYOUT_BY[language]} ${line.payoutMethod.toUpperCase()}`,
        line.session && print(line.session.startsAt, 'dd/MM/yyyy HH:mm'),
        line.grossCents,
        -line.feeCents,
        -line.refundCents,
        line.netCents,
        -line.payoutCents,
      ]),
    ],
    {
      bom: true,
      delimiter: ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: {number: cents => (cents / 100).toFixed(2).replace('.', ',')},
    },
  );
