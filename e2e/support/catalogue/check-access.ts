import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {runAxe} from './run-axe';

const AXE = readFileSync(
  new URL(import.meta.resolve('axe-core/axe.min.js')),
  'utf8',
);

const passedLooks = new Set<string>();

/** Serious and critical faults, by all of axe's rules or only that of contrast. */
export const checkAccess = async (page: Page, {contrastOnly = false} = {}) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(`${AXE}; null`);
  }
  const {violations, newLooks} = await page.evaluate(runAxe, {
    contrastOnly,
    passedLooks: [...passedLooks].join('\n'),
  });
  newLooks.forEach(look => passedLooks.add(look));
  const faults = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
  return {faults, hasNewLooks: newLooks.length > 0};
};
