import {CITIES} from '../server/forms';

// Each is one word, so that escaping or wrapping a text cannot hide it.
export const SECRETS = {
  place: {
    address: 'BecoDoBeholder',
    district: 'Pinheiros',
    cityId: CITIES.saoPaulo,
    lat: -23.567123456,
    lng: -46.693456789,
  },
  linkNote: 'SalaSecretaDaLich',
  pixKey: '12345678909',
  usdtAddress: 'TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS',
  message: 'ConversaDoGrupo',
  complaint: 'QueixaEmSigilo',
};

/** For a second group, whose own data must not be taken for a leak. */
export const OTHER_SECRETS = {
  place: {...SECRETS.place, address: 'Rua Dois, 2', lat: -23.5, lng: -46.6},
  linkNote: 'Outra sala',
  pixKey: '11144477735',
  usdtAddress: `0x${'cd'.repeat(20)}`,
  message: 'Outra conversa',
  complaint: 'Outra queixa',
};

// About 55 m. The public pin is at least 150 m away, so it is never this close both ways.
const NEAR_DEGREES = 0.0005;

const locates = (text, {lat, lng}) => {
  const numbers = (text.match(/-\d\d\.\d+/g) ?? []).map(Number);
  return [lat, lng].every(exact =>
    numbers.some(number => Math.abs(number - exact) < NEAR_DEGREES),
  );
};

/** Names the secrets and the `emails` that a text holds. A rounded position counts too. */
export const leaksIn = (written, emails) => {
  // Calendars fold their long lines.
  const text = written.replaceAll('\r\n ', '');
  const {place, ...words} = SECRETS;
  const {address, lat, lng} = place;
  return [
    ...Object.entries({address, lat, lng, ...words})
      .filter(([, secret]) => text.includes(secret))
      .map(([name]) => name),
    ...(locates(text, place) ? ['position'] : []),
    ...(emails.some(email => text.includes(email)) ? ['email'] : []),
  ];
};

export const wholeOf = ({headers, text}) =>
  `${JSON.stringify(headers)}\n${text}`;
