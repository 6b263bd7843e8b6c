import {writeFile} from 'node:fs/promises';
import {expect, test, type Page} from '@playwright/test';
import sharp from 'sharp';
import {button, drag, fill, openTab, tap} from './hands';

/** The cards under it and on their way out are hidden from screen readers. */
export const topCard = (page: Page) => button(page, /Match (de|score) \d+/);

export const swipe = (page: Page, direction: 'left' | 'right') =>
  drag(topCard(page), direction === 'right' ? 170 : -170);

export const sendMessage = async (page: Page, body: string) => {
  await fill(page, 'Mensagem', body);
  await tap(page, 'Enviar');
};

/** The row of a session in Table detail or My tables. */
export const sessionRow = (page: Page, {startsAt}: {startsAt: string}) => {
  const day = new Date(startsAt).toLocaleDateString('pt-BR', {
    day: 'numeric',
    month: 'short',
    timeZone: 'America/Sao_Paulo',
  });
  return page.getByRole('group', {name: new RegExp(`^.{3}, ${day}`)});
};

/** An approved payment leads to My tables. */
export const expectApproval = (page: Page) =>
  expect(
    page.getByRole('tab', {name: 'Minhas mesas', selected: true}),
  ).toBeVisible({timeout: 30_000});

export const payByPix = async (page: Page) => {
  await tap(page, /^Pagar .* com PIX$/);
  await expectApproval(page);
};

const WIZARD = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 60 60">
  <path d="M0 0h60v60H0z" fill="#8ec5e8"/><circle cx="30" cy="68" r="24" fill="#5b35a6"/>
  <circle cx="30" cy="34" r="12" fill="#b9784f"/><path d="M11 28 22 23 33 3 39 23 49 28z" fill="#5b35a6"/>
  <path d="M25 33v1M35 33v1M26 39q4 4 8 0" fill="none" stroke="#231" stroke-width="1.6" stroke-linecap="round"/>
</svg>`;

export const portrait = () => sharp(Buffer.from(WIZARD)).jpeg().toBuffer();

export const pickPhoto = async (page: Page, buffer: Buffer) => {
  const file = test.info().outputPath('photo.jpg');
  await writeFile(file, buffer);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^(Escolher|Trocar) foto$/);
  await (await chooser).setFiles(file);
};

/** Shares the profile card, and answers the PNG that reached the share sheet. */
export const shareCard = async (page: Page, shape: 'Feed' | 'Stories') => {
  await openTab(page, shape);
  await tap(page, 'Compartilhar');
  const sheet = page.getByRole('dialog', {name: 'Compartilhar'});
  const address = await sheet.locator('img').getAttribute('src');
  await tap(sheet, 'Fechar');
  return Buffer.from(address!.split(',')[1], 'base64');
};
