import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { NOW, SAO_PAULO, photo } from '../support/client';
import { startServer } from '../support/server';

/** The app in one browser, worked as a person would: by what is on screen. */
class Phone {
  constructor(page, origin) {
    Object.assign(this, { page, origin });
  }

  open = (path = '/') => this.page.goto(`${this.origin}/app${path}`);
  /** A sheet comes after its screen in the page, so the last match is the one on top. */
  control = (name, role = 'button') => this.page.getByRole(role, { name, exact: true }).last();
  tap = (name, role) => this.control(name, role).click();
  field = (label) =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true })
      .last();
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  sees = async (...texts) => {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  };
  tab = (name) => this.page.getByRole('navigation').getByRole('link', { name }).click();
  sheetClosed = () => expect(this.page.getByRole('dialog')).toHaveCount(0);
  setOffline = (offline) => this.page.context().setOffline(offline);
  stored = () => this.page.evaluate(() => JSON.stringify({ ...localStorage }));

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label);
      await ((await field.evaluate((element) => element.tagName)) === 'SELECT'
        ? field.selectOption(value)
        : field.fill(value));
    }
  }

  /** Taps a sheet's button, and waits for the sheet to go. */
  async finish(name, role) {
    await this.page
      .getByRole('dialog')
      .getByRole(role ?? 'button', { name, exact: true })
      .click();
    await this.sheetClosed();
  }

  async step(label, times) {
    for (let count = 0; count < times; count++) await this.tap(`Increase ${label}`);
  }

  async choosePhotos(button, ...colours) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (
      await chooser
    ).setFiles(
      await Promise.all(
        colours.map(async (colour) => ({
          name: `${colour}.jpg`,
          mimeType: 'image/jpeg',
          buffer: await photo(colour, 900, 900).toBuffer(),
        })),
      ),
    );
  }

  async download(button) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return readFile(await (await download).path(), 'utf8');
  }

  /** Opens a space's picker on Tuesday, 2 March. */
  async openPicker(space, unit) {
    await this.open(`/spaces/${space.id}`);
    await this.tap('Check availability');
    if (unit) await this.tap(unit, 'tab');
    await this.tap('Next month');
    await this.tap(/^Tuesday, March 2,/, 'radio');
  }

  async review(time) {
    if (time) await this.tap(new RegExp(`^${time}`), 'radio');
    await this.finish('Continue');
  }

  async acceptTerms() {
    await this.tap(/Terms of Use/, 'checkbox');
    await this.tap(/Rental Contract/, 'checkbox');
  }

  /** From Review to a confirmed booking. */
  async pay(amount) {
    await this.acceptTerms();
    await this.tap(`Pay ${amount}`);
    await this.finish(`Pay ${amount}`);
    await this.sees('Confirmed');
  }

  async signUp(name, email, password) {
    await this.tap('Sign up', 'tab');
    await this.fill({ Name: name, 'E-mail': email, Password: password });
    await this.tap('Sign up');
  }
}

const persisted = (name, state) => ({ name, value: JSON.stringify({ state, version: 1 }) });

export const test = base.extend({
  async server({}, use) {
    const server = await startServer();
    server.clock.heldAt = new Date(NOW);
    await use(server);
    server.app.server.closeAllConnections();
    await server.stop();
  },
  host: async ({ server }, use) => use(await server.visitor.signUp({ name: 'Helena Prado' })),
  guest: async ({ server }, use) => use(await server.visitor.signUp({ name: 'Gabriel Lima' })),

  /** Gives a function that starts a new install, signed in as `user` if one is given. */
  async newPhone({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (user, { preferences, ...options } = {}) => {
      const localStorage = [
        user &&
          persisted('saleta.session', {
            session: { userId: user.id, token: user.token, refreshToken: user.refreshToken },
          }),
        preferences && persisted('saleta.preferences', preferences),
      ].filter(Boolean);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: server.origin, localStorage }] },
        permissions: ['geolocation'],
        geolocation: { latitude: SAO_PAULO.lat + 0.02, longitude: SAO_PAULO.lng },
        ...options,
      });
      contexts.push(context);
      await context.clock.setSystemTime(NOW);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      return new Phone(page, server.origin);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const AS_HOST = { preferences: { mode: 'host' } };

export { expect };
