import {randomUUID} from 'node:crypto';

import {fireEvent, screen} from '@testing-library/react-native';

import {postQuestion} from '../../../data/api/ask';
import {answerReceived} from '../../../data/store/ask';
import {trackChosen} from '../../../data/store/audio/playback';
import {reminderSaved} from '../../../data/store/daily/reminders';
import {saveMarks} from '../../../data/store/marks';
import {saveJournalEntry} from '../../../data/store/sync/journal';
import {saveRecords} from '../../../data/store/sync/records';
import {newNote} from '../../../logic/marks/editing';
import {PATIENCE} from './renderApp';

const SHEPHERD = /I am the good shepherd/;
const ENTRY = {id: randomUUID(), kind: 'prayer', title: 'For Ana', body: '🙏'};

const press = async (text) =>
  fireEvent.press(await screen.findByText(text, {}, PATIENCE));

const writeEntry = ({dispatch}) => dispatch(saveJournalEntry(ENTRY));

async function askQuestion({dispatch}) {
  const answer = await postQuestion({
    question: 'Who is the good shepherd?',
    language: 'en',
    translationId: 'kjv',
    requestId: randomUUID(),
  });
  dispatch(answerReceived({...answer, id: 'asked'}));
}

/**
 * A subscriber's visit to each screen: its `path`, what to `prepare(store)`
 * before and to do `once` there, and the words that it `shows`, or that a field
 * `holds`. All need only what builds from npm.
 */
export const VISITS = {
  Today: {path: '', shows: /\d \(KJV\)$/},
  Bible: {path: 'bible', shows: /In the beginning/},
  Pray: {path: 'pray', shows: 'Gratitude'},
  Journal: {path: 'journal', prepare: writeEntry, shows: 'For Ana'},
  More: {path: 'more', shows: 'King James Version'},
  Passage: {
    path: 'bible/kjv/43/10?verse=11',
    once: () => press(/I am the good shepherd: the good/),
    shows: 'Copy',
  },
  Books: {path: 'books/tab/kjv/43/10', shows: 'Acts'},
  Search: {
    path: 'search',
    once: async () =>
      fireEvent.changeText(
        await screen.findByRole('searchbox', {}, PATIENCE),
        'good shepherd',
      ),
    shows: 'John 10:14',
  },
  Marks: {
    path: 'marks',
    prepare: ({dispatch}) =>
      dispatch(
        saveMarks([{...newNote('kjv', 'John 10:11'), noteText: 'Mine'}]),
      ),
    shows: SHEPHERD,
  },
  Note: {path: 'note?translationId=kjv&verseRef=John 10:11', shows: SHEPHERD},
  Downloads: {path: 'downloads', shows: /[1-9][\d.]* MB/},
  Licences: {path: 'licences', shows: /Young.s Literal Translation/},
  SignIn: {path: 'sign-in', isGuest: true, shows: 'Forgot your password?'},
  Paywall: {path: 'subscription', isGuest: true, shows: /Yearly/},
  Account: {path: 'my-account', shows: /@example\.org/},
  ChangePassword: {
    path: 'change-password',
    shows: /other devices will have to sign in/,
  },
  DeleteAccount: {path: 'delete-account', shows: /deletes \S+@example\.org/},
  Church: {path: 'my-church', shows: '8 letters and digits'},
  ChurchAdmin: {path: 'church-admin', shows: /don’t administer a church/},
  Privacy: {path: 'privacy', shows: 'No ads, no tracking'},
  About: {path: 'about', shows: /supports personal study/},
  Ask: {path: 'questions', shows: /\d+ questions left today/},
  Answer: {path: 'questions/asked', prepare: askQuestion, shows: SHEPHERD},
  JournalEntry: {
    path: `journal/entry/${ENTRY.id}`,
    prepare: writeEntry,
    holds: 'For Ana',
  },
  Recovered: {
    path: 'journal/recovered',
    prepare: ({dispatch}) =>
      dispatch(saveRecords('recovered', [{...ENTRY, source: 'journal'}])),
    shows: 'For Ana',
  },
  Devotional: {path: 'devotional', shows: /Amen\.$/},
  Reminders: {
    path: 'reminders',
    prepare: ({dispatch}) =>
      dispatch(reminderSaved({time: '07:30', weekdays: [1], enabled: true})),
    once: () => press('7:30 AM'),
    shows: 'Edit reminder',
  },
  WidgetVerse: {path: 'verse/kjv/43/10?verse=11', shows: SHEPHERD},
  Prayer: {path: 'prayer/worry', shows: /Amen\.$/},
  CreatePrayer: {path: 'create-prayer', shows: 'Write my prayer'},
  Plans: {path: 'reading-plans', shows: 'Walking Through Grief'},
  Plan: {path: 'plan/grief', shows: /Adapted from Augustine/},
  Study: {
    path: 'study-bible/kjv/43/10',
    once: () => press('Quiz'),
    shows: /1 of \d/,
  },
  Player: {
    path: 'listen',
    prepare: ({dispatch}) =>
      dispatch(trackChosen({translationId: 'kjv', book: 43, chapter: 10})),
    shows: 'John 10',
  },
};
