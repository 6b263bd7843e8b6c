import {writeFile} from 'node:fs/promises';
import {test, type Page} from '@playwright/test';
import sharp from 'sharp';

const WIZARD = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 60 60">
  <path d="M0 0h60v60H0z" fill="#8ec5e8"/><circle cx="30" cy="68" r="24" fill="#5b35a6"/>
  <circle cx="30" cy="34" r="12" fill="#b9784f"/><path d="M11 28 22 23 33 3 39 23 49 28z" fill="#5b35a6"/>
  <path d="M25 33v1M35 33v1M26 39q4 4 8 0" fill="none" stroke="#231" stroke-width="1.6" stroke-linecap="round"/>
</svg>`;

export const portrait = () => sharp(Buffer.from(WIZARD)).jpeg().toBuffer();

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

export const pickPhoto = async (page: Page, buffer: Buffer) => {
  const file = test.info().outputPath('photo.jpg');
  await writeFile(file, buffer);
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^(Escolher|Trocar) foto$/);
  await (await chooser).setFiles(file);
};

/** Shares the profile card, and answers the PNG that reached the share sheet. */
export const shareCard = async (page: Page, shape: 'Feed' | 'Stories') => {
  await page.getByRole('tab', {name: shape}).click();
  await press(page, 'Compartilhar');
  const sheet = page.getByRole('dialog', {name: 'Compartilhar'});
  const address = await sheet.locator('img').getAttribute('src');
  await sheet.getByRole('button', {name: 'Fechar'}).click();
  return Buffer.from(address!.split(',')[1], 'base64');
};
