import { expect } from '@playwright/test';
import axe from 'axe-core';

const TARGET_POINTS = 44;
const RULE_SETS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
const CONTROLS = ['button', 'a[href]', 'input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

async function axeFaults(page) {
  const { violations } = await page.evaluate((runOnly) => globalThis.axe.run({ runOnly }), RULE_SETS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

function smallTargets(page) {
  return page
    .locator(CONTROLS.join(','))
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => !control.closest('[aria-hidden=true], [inert]'))
          .map((control) => {
            // A switch's or field's label is part of what can be tapped.
            const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
            const name = control.getAttribute('aria-label') ?? control.textContent;
            return { name, width: Math.round(width), height: Math.round(height) };
          })
          .filter(({ width, height }) => width < least || height < least)
          .map(({ name, width, height }) => `target-size: "${name}" is ${width} × ${height}`),
      TARGET_POINTS,
    );
}

function textOutOfItsBox(page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) => text.getBoundingClientRect().right > text.parentElement.getBoundingClientRect().right + 1,
        )
        .map((text) => `overflow: "${text.textContent}"`),
    );
}

const CHECKS = [axeFaults, smallTargets, textOutOfItsBox];

/** Checks what is on screen against WCAG 2.1 AA (contrast, roles, names), the 44-point target size and overflow. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  // Polled, because a sheet that is still fading in has the wrong colours and size.
  await expect.poll(async () => (await Promise.all(CHECKS.map((check) => check(page)))).flat()).toEqual([]);
}
