export const CITIES = {
  saoPaulo: '3550308',
  rio: '3304557',
  manaus: '1302603',
  rioBranco: '1200401',
  noronha: '2605459',
};

export const FRIDAY_EVENING = 14;

export const freeAt = (...slots) =>
  Array.from({length: 21}, (_, slot) => slots.includes(slot));

export const profileForm = (changes = {}) => ({
  displayName: 'Ana',
  cityId: CITIES.saoPaulo,
  level: 'beginner',
  systems: ['dnd5e'],
  styles: ['combat'],
  availability: freeAt(FRIDAY_EVENING),
  ...changes,
});

export const HOME = {
  address: 'Rua das Masmorras, 20, ap. 12',
  district: 'Pinheiros',
  cityId: CITIES.saoPaulo,
  lat: -23.567123,
  lng: -46.693456,
};

/** A free online one-shot on Friday 15 January 2027, 19:00–22:00 in São Paulo. A `place` makes it in person. */
export const tableForm = ({schedule = {}, ...changes} = {}) => ({
  title: 'A Mina Perdida',
  systemId: 'dnd5e',
  description: 'Uma aventura para quem está começando.',
  styles: ['combat'],
  seats: 4,
  priceCents: 0,
  ...('place' in changes
    ? {format: 'in_person'}
    : {format: 'online', linkNote: 'https://voz.example.com/sala-secreta'}),
  schedule: {
    firstDate: '2027-01-15',
    time: '19:00',
    durationMin: 180,
    repeat: 'none',
    count: 1,
    ...schedule,
  },
  ...changes,
});
