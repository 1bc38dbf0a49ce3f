import {addRecordings, sampleMp3} from '../../__tests__/support/audioSample.js';
import {entryOf, markOf} from '../../__tests__/support/syncDevice.js';
import {createChurch} from '../../server/church/churches.js';

// A stop is [name, ...steps]. A step is a function of the phone. Each stop goes
// on from where the one before it ended.

// Follows a link without loading the app again, which is much quicker.
const go = (path) => (phone) =>
  phone.page.evaluate((address) => {
    window.history.pushState(null, '', address);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
const see = (id) => (phone) => phone.byId(id).first().waitFor();
const tap = (id) => (phone) => phone.byId(id).first().click();
const read = (key) => (phone) => phone.sees(phone.t(key));
const control = (phone, key, role) =>
  phone.page.getByRole(role, {name: phone.t(key)}).last();
const press =
  (key, role = 'button') =>
  (phone) =>
    control(phone, key, role).click();
const tab = (name) => press(`tabs.${name}`, 'tab');
const back = (phone) => phone.press(phone.t('common.back'));
const type = (role, text) => (phone) =>
  phone.byRole(role).last().fill(text(phone.t));
const sheet = (phone) => phone.page.getByRole('dialog').waitFor();

async function closeSheet(phone) {
  await phone.press(phone.t('common.close'));
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
}

const NEWCOMER = [
  ['language', see('onboardingPage')],
  ['first Bible', press('common.continue')],
  ['ready', press('common.continue'), read('downloadsPage.installed')],
  ['today', press('onboardingPage.guest'), see('todayPage.painting')],
  ['journal of a guest', tab('journal'), see('journalPage.guest')],
  ['sign-in', press('signInPage.signIn'), see('signInPage')],
  ['refused sign-in', press('signInPage.signIn'), read('errors.invalid_email')],
  ['reset', press('signInPage.forgot'), press('resetForm.haveCode')],
  ['pray', back, tab('pray'), see('prayPage.prayer.worry')],
  ['prayer', tap('prayPage.prayer.worry'), see('prayerPage.text')],
  [
    'paywall',
    back,
    press('createPrayerPage.title'),
    read('paywallPage.products.yearly'),
  ],
  ['plans', back, press('plansPage.title'), see('plansPage.plan.worry')],
  ['plan', tap('plansPage.plan.worry'), see('planPage.reading')],
  ['more', back, back, tab('more'), see('morePage')],
  ['languages', press('morePage.language'), sheet],
  ['translations', closeSheet, press('morePage.defaultTranslation'), sheet],
  ['scripts', closeSheet, press('morePage.script'), sheet],
  ['themes', closeSheet, press('morePage.theme'), sheet],
  ['no marks', closeSheet, press('marksPage.title'), read('marksPage.empty')],
  ['downloads', back, press('downloadsPage.title'), see('downloadsPage')],
  ['no reminders', back, press('remindersPage.title'), see('remindersPage')],
  ['new reminder', press('remindersPage.add'), sheet],
  ['reminders', press('common.save'), see('remindersPage.reminder')],
  ['privacy', back, press('privacyPage.title'), see('privacyPage')],
  ['licences', back, press('licencesPage.title'), see('licencesPage')],
  ['about', back, press('aboutPage.title'), see('aboutPage')],
  [
    'search',
    go('/search'),
    type('searchbox', (t) => t('tabs.today')),
    see('searchPage.result'),
  ],
  ['search scope', tap('searchPage.scope'), sheet],
];

const SUBSCRIBER = [
  ['today with a plan', see('todayPage.painting'), see('activePlan')],
  ['devotional', tap('todayPage.devotional'), see('devotionalPage.prayer')],
  ['journal', back, tab('journal'), see('journalPage.entry')],
  ['entry', tap('journalPage.entry'), see('entryPage')],
  ['delete an entry', press('entryPage.delete'), sheet],
  [
    'recovered',
    closeSheet,
    back,
    press('recoveredPage.title'),
    read('recoveredPage.keep'),
  ],
  [
    'create a prayer',
    back,
    tab('pray'),
    press('createPrayerPage.title'),
    see('createPrayerPage'),
  ],
  [
    'consent',
    press('feelings.tired', 'radio'),
    press('createPrayerPage.create'),
    see('consent'),
  ],
  ['created prayer', press('consent.allow'), see('createPrayerPage.prayer')],
  ['report', press('report.title'), sheet],
  ['ask', closeSheet, back, press('askPage.title'), see('askPage.remaining')],
  [
    'answer',
    type('textbox', (t) => t('askPage.examples.baptism')),
    press('askPage.ask'),
    see('answerPage.passage'),
  ],
  [
    'marks',
    back,
    back,
    tab('more'),
    press('marksPage.title'),
    see('marksPage.mark'),
  ],
  ['account', back, press('accountPage.title'), see('accountPage')],
  ['sign out', press('morePage.signOut'), sheet],
  ['password', closeSheet, press('passwordPage.title'), see('passwordPage')],
  [
    'delete the account',
    back,
    press('deleteAccountPage.title'),
    see('deleteAccountPage'),
  ],
  [
    'church admin',
    back,
    back,
    press('churchAdminPage.title'),
    see('churchAdminPage.code'),
  ],
  ['church', back, press('churchPage.title'), read('churchPage.code')],
  ['reader', back, tab('bible'), see('readerPage.text')],
  ['text settings', press('readerPage.textSettings'), sheet],
  ['books', closeSheet, tap('readerPage.books'), see('booksPage')],
  ["a widget's verse", go('/verse/bsb/43/10?verse=11'), see('readerPage.text')],
  ['verse actions', tap('readerPage.number.11'), see('verseActions')],
  ['note', press('verseActions.note'), read('notePage.label')],
  ['player', back, press('audioPage.open'), read('audioPage.thisChapter')],
  ['commentary', go('/study-bible/bsb/43/10'), see('studyPage.section.1')],
  ['words', press('studyPage.greek', 'radio'), see('studyPage.word')],
  ['word', tap('studyPage.word'), sheet],
  [
    'quiz',
    closeSheet,
    press('studyPage.quiz', 'radio'),
    tap('studyPage.option'),
  ],
];

async function furnishedAccount(server) {
  const user = await server.signUp({paid: true});
  const updatedAt = new Date().toISOString();
  await addRecordings(server, {'bsb/43_010.mp3': sampleMp3(60)});
  await createChurch(server.app.db, {
    name: 'Grace Chapel',
    seatLimit: 120,
    activeUntil: '2999-12-31',
    adminId: user.id,
  });
  await user.post('/sync', {
    journal: [
      entryOf({title: 'For Inês', body: 'Give her rest.', answered: true}),
      entryOf({kind: 'gratitude', body: 'Rain at last, and a quiet house.'}),
    ],
    recovered: [entryOf({source: 'journal', body: 'Earlier words'})],
    marks: [
      markOf(),
      markOf({kind: 'note', color: null, noteText: 'He knows my name.'}),
    ],
    planDays: [{id: 'worry/1', updatedAt}],
    activeDays: [{id: updatedAt.slice(0, 10), updatedAt}],
  });
  return user;
}

/** Between them, these walks show every screen and each kind of sheet. */
export const WALKS = {
  newcomer: {stops: NEWCOMER, options: async () => ({fresh: true})},
  subscriber: {
    stops: SUBSCRIBER,
    options: async (server) => ({user: await furnishedAccount(server)}),
  },
};

/** Takes the phone along the stops, and calls `look(name)` at each. */
export async function walk(phone, stops, look) {
  for (const [name, ...steps] of stops) {
    for (const step of steps) {
      await step(phone);
    }
    await look(name);
  }
}
