import {writeFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {openScreen, restartApp} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {openTab, tap} from '../support/hands';
import {pickPhoto, portrait, shareCard} from '../support/steps';
import {test} from '../support/test';

const SEEDED = [
  'tormenta20',
  'ordem-paranormal',
  'call-of-cthulhu',
  'dnd5e',
  'pathfinder',
  'vampire',
  '3det',
  'old-dragon',
  'gurps',
  'savage-worlds',
  'cyberpunk-red',
  'werewolf',
  'fate',
  'daggerheart',
];
const ADDED = [
  'Mörk Borg',
  'Blades in the Dark',
  'Kult',
  'Mausritter',
  'Skyfall',
  'As Extraordinárias Aventuras do Barão de Münchhausen, 3ª ed.',
];

/** Saves the shared images too, beside the screen. */
const shotCard = async (page: Page, name: string) => {
  await shot(page, name);
  for (const shape of process.env.SCREENS
    ? (['Stories', 'Feed'] as const)
    : []) {
    await writeFile(
      `screens/profile/${name}.${shape.toLowerCase()}.png`,
      await shareCard(page, shape),
    );
  }
};

test('editing the profile, and its card', async ({signIn}) => {
  const {page} = await signIn({
    screen: 'EditProfile',
    name: 'Marina Alves',
    profile: {systems: SEEDED.slice(0, 4)},
  });
  await pickPhoto(page, await portrait());
  await page.getByText('Trocar foto').waitFor();
  await page.getByText('Foto salva').waitFor({state: 'hidden'});
  await shot(page, 'edit');

  await page.getByRole('textbox', {name: 'Nome ou apelido'}).fill('M');
  await tap(page, 'Voltar');
  await shot(page, 'edit-leaving');
  await tap(page, 'Descartar mudanças');
  await openScreen(page, 'ProfileCard');
  await shotCard(page, 'card');
});

test('cards at the limits', async ({signIn}) => {
  const {page, api, me} = await signIn();
  const added = await Promise.all(
    ADDED.map(name => api.post('/systems', {name})),
  );
  const profiles = {
    least: {
      displayName: 'Zé',
      level: 'beginner',
      styles: ['combat'],
      systems: ['dnd5e'],
    },
    dozen: {
      displayName: 'Maria Eduarda de Albuquerque Á',
      systems: SEEDED.slice(0, 12),
    },
    most: {
      displayName: 'W'.repeat(30),
      styles: ['roleplay', 'combat', 'investigation'],
      systems: [...SEEDED, ...added.map(system => system.id)],
    },
  };
  for (const [name, profile] of Object.entries(profiles)) {
    await api.put('/me', {...me, ...profile});
    await restartApp(page);
    await openScreen(page, 'ProfileCard');
    await page
      .getByRole('img', {name: `Cartão de ${profile.displayName}`})
      .waitFor();
    await openTab(page, 'Stories');
    await shotCard(page, `card-${name}`);
  }
});
