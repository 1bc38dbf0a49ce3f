import EntryPage from '../../pages/Journal/EntryPage';
import RecoveredPage from '../../pages/Journal/RecoveredPage';

export default [
  {
    name: 'JournalEntry',
    component: EntryPage,
    title: 'entryPage.title',
    link: 'journal/entry/:id',
  },
  {
    name: 'Recovered',
    component: RecoveredPage,
    title: 'recoveredPage.title',
    link: 'journal/recovered',
  },
];
