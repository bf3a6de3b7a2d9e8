import type { Page } from 'playwright-core';
import { DEMO_TEAM_NAME, demoLogin } from '../demo/logins';
import { Visitor } from '../preview/visitor';
import type { TourTools } from './tour';

/** How much of the longest scrolling view on the open screen is out of sight. */
function hiddenHeight(): number {
  const scrolling = Array.from(document.querySelectorAll('div')).filter(
    (view) => getComputedStyle(view).overflowY === 'auto' && !view.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrolling.map((view) => view.scrollHeight - view.clientHeight));
}

export function tourTools(page: Page, pathOf: (name: string) => string): TourTools {
  const user = new Visitor(page);
  return {
    user,
    async signInAs(role) {
      const { email, password } = demoLogin(role);
      await user.type('E-mail', email);
      await user.type('Password', password);
      await user.press('Sign in');
      await user.press(new RegExp(DEMO_TEAM_NAME));
      await user.see('Garage');
    },
    async shoot(name, { whole = false } = {}) {
      await user.settle();
      const viewport = page.viewportSize();
      if (whole && viewport) {
        const height = viewport.height + (await page.evaluate(hiddenHeight));
        await page.setViewportSize({ ...viewport, height });
        await user.settle();
      }
      await page.screenshot({ path: pathOf(name) });
      if (whole && viewport) await page.setViewportSize(viewport);
    },
  };
}
