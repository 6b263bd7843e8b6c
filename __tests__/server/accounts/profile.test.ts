import {CITIES, freeAt, profileForm} from '../../support/server/forms';
import {worldPerTest} from '../../support/server/world';

const world = worldPerTest();

test('a profile is cleaned, and takes its zone from its town', async () => {
  const user = await world.signIn();
  const form = profileForm({
    cityId: CITIES.rioBranco,
    systems: ['vampire', 'dnd5e'],
    availability: freeAt(0, 20),
  });
  await user.put('/me', {...form, displayName: '  Zé  '});

  expect(await user.get('/me')).toMatchObject({
    ...form,
    displayName: 'Zé',
    utcOffsetMin: -300,
    isFounder: false,
  });
});

test.each([
  ['availability', freeAt()],
  ['systems', []],
  ['systems', ['no-such-system']],
  ['cityId', '0000000'],
  ['displayName', 'Ana\u0000'],
])('a bad %s is refused under its field', async (field, value) => {
  const user = await world.signIn();
  const refusal = await user
    .put('/me', profileForm({[field]: value}))
    .catch(error => error);

  expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
});

test('tables wait until the profile is finished', async () => {
  await expect(world.openTable(await world.signIn())).rejects.toMatchObject({
    code: 'profile_needed',
  });
});

test('a system is added once, however it is spelt, and is then found', async () => {
  const user = await world.signIn();
  const added = await user.post('/systems', {name: 'Mörk Borg'});

  expect(await user.post('/systems', {name: ' mork  borg'})).toEqual(added);
  expect(await user.post('/systems', {name: 'T20'})).toEqual({
    id: 'tormenta20',
    name: 'Tormenta20',
  });
  expect((await user.get('/systems?q=BORG')).items).toEqual([added]);
  expect((await user.get('/systems?q=chamado')).items[0].name).toBe(
    'Call of Cthulhu',
  );
  expect((await user.get('/systems')).items).not.toContainEqual(added);
});

test('among very many added systems, a search finds any part of a name, the seeded ones first', async () => {
  const user = await world.signIn();
  await world.store.query(
    `insert into game_systems (name, key)
     select 'Punk ' || n, 'punk' || n from generate_series(1, 500) n`,
  );
  const added = await user.post('/systems', {name: 'Shadowrun'});
  const found = async q => (await user.get(`/systems?q=${q}`)).items;

  expect(await found('dowr')).toEqual([added]);
  expect(await found('punk')).toHaveLength(30);
  expect((await found('punk'))[0].name).toBe('Cyberpunk RED');
  expect((await found('punk4'))[0].name).toBe('Punk 4');
});
