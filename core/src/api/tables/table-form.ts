import * as v from 'valibot';
import {schedule} from '../../fields/calendar';
import {latitude, longitude, uuid, wholeNumber} from '../../fields/common';
import {priceCents, typedPrice} from '../../fields/money';
import {cityId, styles, systemId} from '../../fields/play';
import {line, paragraphs} from '../../fields/text';
import {problem} from '../../language';

export const MAX_SEATS = 10;
export const VENUES = ['home', 'public'] as const;
export const SAFETY_TOOLS = [
  'session_zero',
  'x_card',
  'lines_and_veils',
  'open_door',
] as const;

export const place = v.object({
  address: line(3, 200),
  district: v.nullish(line(0, 60)),
  cityId,
  lat: latitude,
  lng: longitude,
});

const facts = {
  title: line(3, 60),
  systemId,
  description: v.optional(paragraphs(0, 1000), ''),
  styles,
  seats: wholeNumber(1, MAX_SEATS),
  priceCents,
  minPlayers: v.nullish(wholeNumber(1, MAX_SEATS), null),
  unlisted: v.optional(v.boolean(), false),
  beginnersWelcome: v.optional(v.boolean(), false),
  contentNotes: v.optional(line(0, 140), ''),
  safetyTools: v.optional(
    v.pipe(
      v.array(v.picklist(SAFETY_TOOLS)),
      v.maxLength(SAFETY_TOOLS.length),
      v.transform(chosen => SAFETY_TOOLS.filter(tool => chosen.includes(tool))),
    ),
    [],
  ),
  bring: v.optional(line(0, 140), ''),
};

const inPerson = {
  format: v.literal('in_person'),
  place: v.pipe(
    place,
    v.forward(
      v.check(
        ({lat, lng}) => lat > -34 && lat < 6 && lng > -74.5 && lng < -28,
        problem('Marque um ponto no Brasil.', 'Drop the pin in Brazil.'),
      ),
      ['lat'],
    ),
  ),
  venue: v.nullish(v.picklist(VENUES), null),
};

const online = {
  format: v.literal('online'),
  linkNote: paragraphs(1, 500),
};

const minimumFitsSeats = <
  Form extends {minPlayers: number | null; seats: number},
>() =>
  v.rawCheck<Form>(({dataset, addIssue}) => {
    if (
      dataset.typed &&
      (dataset.value.minPlayers ?? 0) > dataset.value.seats
    ) {
      const input = dataset.value;
      addIssue({
        message: problem(
          'O mínimo não pode passar do número de vagas.',
          'The minimum cannot be more than the seats.',
        ),
        path: [
          {
            type: 'object',
            origin: 'value',
            input,
            key: 'minPlayers',
            value: input.minPlayers,
          },
        ],
      });
    }
  });

const inEitherFormat = <Entries extends v.ObjectEntries>(entries: Entries) =>
  [
    v.object({...entries, ...inPerson}),
    v.object({...entries, ...online}),
  ] as const;

export const tableForm = v.pipe(
  v.variant('format', inEitherFormat(facts)),
  minimumFitsSeats(),
);
export type TableForm = v.InferOutput<typeof tableForm>;

export const newTableForm = v.pipe(
  v.variant(
    'format',
    inEitherFormat({...facts, id: v.optional(uuid), schedule}),
  ),
  minimumFitsSeats(),
);
export type NewTableForm = v.InferOutput<typeof newTableForm>;

/** Either form as the app holds it: the price is text, and only a new table has a schedule. */
export const typedTableForm = v.pipe(
  v.variant(
    'format',
    inEitherFormat({
      ...facts,
      priceCents: typedPrice,
      schedule: v.nullable(schedule),
    }),
  ),
  minimumFitsSeats(),
);
