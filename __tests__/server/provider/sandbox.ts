import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Sandbox} from './sandbox-type';

const PATIENCE_MS = 30_000;

/** Opens the module that PROVIDER_SANDBOX names, or else the fake's. */
export const sandboxPerFile = () => {
  const sandbox = {} as Sandbox;
  beforeAll(async () => {
    const named = process.env.PROVIDER_SANDBOX;
    const {default: open} = await import(
      named ? path.resolve(named) : './fake-sandbox'
    );
    Object.assign(sandbox, await open());
  });
  afterAll(() => sandbox.close());
  return sandbox;
};

/** Repeats a check until it passes, since a provider takes its time. */
export const eventually = async check => {
  const giveUpAt = Date.now() + PATIENCE_MS;
  while (Date.now() < giveUpAt) {
    try {
      return await check();
    } catch {
      await sleep(250);
    }
  }
  return check();
};

export const minutesFromNow = minutes =>
  new Date(Date.now() + minutes * 60_000);

export const statementLines = async ({payments}, id) => {
  const {movements} = await payments.listMovements(
    minutesFromNow(-10),
    minutesFromNow(10),
  );
  return movements.filter(movement => movement.id === id);
};
