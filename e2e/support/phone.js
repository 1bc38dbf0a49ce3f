import {DEFAULT_TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {stringsFor} from '../../logic/localization/strings.js';
import {PHONE} from './browser.js';

const PATIENCE_MS = 30_000;

/** What an earlier visit would have left in the browser's storage. */
function storedBefore({uiLanguage, settings, user, state = {}}) {
  const topics = {
    settings: {
      onboarded: true,
      uiLanguage,
      defaultTranslationId: DEFAULT_TRANSLATION_IDS[uiLanguage],
      ...settings,
    },
    ...(user && {
      session: {user: {id: user.id, email: user.email}, signedIn: true},
    }),
    ...state,
  };
  return [
    ...Object.entries(topics).map(([topic, value]) => ({
      name: `state.${topic}.v1`,
      value: JSON.stringify(value),
    })),
    ...(user ? [{name: 'sessionToken', value: user.token}] : []),
  ];
}

/**
 * The app in a new browser profile, past onboarding unless `fresh`. `user`
 * comes from the test server's `signUp()`; `state` is stored state by topic;
 * `prepare(context)` runs before the page loads; the rest goes to Playwright.
 */
export async function openPhone(browser, address, options = {}) {
  const {path = '/', uiLanguage = 'en', fresh, prepare, ...rest} = options;
  const {settings, user, state, ...contextOptions} = rest;
  const localStorage = fresh
    ? []
    : storedBefore({uiLanguage, settings, user, state});
  const context = await browser.newContext({
    ...PHONE,
    baseURL: address,
    storageState: {cookies: [], origins: [{origin: address, localStorage}]},
    ...contextOptions,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await prepare?.(context);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto(path);

  const t = stringsFor(uiLanguage);
  // Screens under the present one stay in the page, hidden.
  const shown = (locator) => locator.filter({visible: true});
  const byRole = (role, name) =>
    page.getByRole(role, {name, exact: typeof name === 'string'});

  return {
    context,
    errors,
    page,
    t,
    byRole,
    byId: (id) => shown(page.getByTestId(id)),
    byText: (text) => shown(page.getByText(text)),
    press: (name, role = 'button') => byRole(role, name).click(),
    sees: (text) => shown(page.getByText(text)).first().waitFor(),

    /** Cuts the network once the app is stored for offline use. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },
  };
}
