import RemindersPage from '../../pages/Reminders/RemindersPage';
import DevotionalPage from '../../pages/Today/DevotionalPage';
import WidgetVersePage from '../../pages/Today/WidgetVersePage';

export default [
  {
    name: 'Devotional',
    component: DevotionalPage,
    title: 'devotionalPage.title',
    link: 'devotional',
  },
  {
    name: 'Reminders',
    component: RemindersPage,
    title: 'remindersPage.title',
    link: 'reminders',
  },
  {
    name: 'WidgetVerse',
    component: WidgetVersePage,
    title: 'tabs.bible',
    link: {
      path: 'verse/:translationId/:book/:chapter',
      parse: {book: Number, chapter: Number, verse: Number, endVerse: Number},
    },
  },
];
