import { strings } from '../../../locales';
import { button, openTab } from './controls';

const { common, premium, settings } = strings;

export function paywallPage(page) {
  const heading = page.getByRole('heading', { name: premium.title });
  return {
    heading,
    restore: () => button(page, premium.restore).click(),
    close: () => button(page, common.close).click(),
    async subscribe(plan = 'yearly') {
      await page.getByRole('radio', { name: premium.plans[plan] }).click();
      await button(page, premium.subscribe).click();
      await heading.waitFor({ state: 'hidden' });
      await button(page, common.dismiss).click();
    },
  };
}

/** Lifts the free limits, from any screen that shows the tabs. Ends on Home. */
export async function subscribeToPremium(page) {
  await openTab(page, common.tabs.settings);
  await page.getByRole('button', { name: settings.upgrade }).click();
  await paywallPage(page).subscribe();
  await openTab(page, common.tabs.home);
}
