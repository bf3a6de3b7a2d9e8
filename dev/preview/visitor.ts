import type { Locator, Page } from 'playwright-core';

type Name = string | RegExp;

/** Works the preview as a user does, by the names of its controls. A string must match whole. */
export class Visitor {
  constructor(readonly page: Page) {}

  async press(name: Name, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    await (await this.topLayer()).getByRole(role, { name, exact: true }).first().click();
  }

  async type(label: Name, text: string): Promise<void> {
    const inputs = this.page.locator('input:visible, textarea:visible');
    await this.page.getByLabel(label, { exact: true }).and(inputs).last().fill(text);
  }

  /** Opens the picker of the field with this label, and takes the option that contains the text. */
  async choose(label: string, option: Name): Promise<void> {
    await this.press(new RegExp(`^${label}: `));
    await this.page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
  }

  async see(text: Name): Promise<void> {
    await this.page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  }

  /** The open sheet, if there is one, and else the screen. */
  private async topLayer(): Promise<Locator> {
    await this.settle();
    const sheets = this.page.getByRole('dialog');
    return (await sheets.count()) > 0 ? sheets.last() : this.page.locator('body');
  }

  /** Lets a sheet finish opening or closing, which takes a few frames even without motion. */
  async settle(): Promise<void> {
    for (let frame = 0; frame < 12; frame++) {
      await this.page.evaluate('new Promise(requestAnimationFrame)');
    }
  }
}
