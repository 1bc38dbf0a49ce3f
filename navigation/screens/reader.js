import BooksPage from '../../pages/BooksPage';
import DownloadsPage from '../../pages/DownloadsPage';
import LicencesPage from '../../pages/LicencesPage';
import MarksPage from '../../pages/Marks/MarksPage';
import NotePage from '../../pages/Marks/NotePage';
import PassagePage from '../../pages/Reader/PassagePage';
import SearchPage from '../../pages/Search/SearchPage';

const numbers = {
  book: Number,
  chapter: Number,
  verse: Number,
  endVerse: Number,
};

export default [
  {
    name: 'Passage',
    component: PassagePage,
    title: 'tabs.bible',
    ownHeader: true,
    link: {
      path: 'bible/:translationId/:book/:chapter',
      parse: {...numbers, translationId: (id) => id.toLowerCase()},
    },
  },
  {
    name: 'Books',
    component: BooksPage,
    title: 'booksPage.title',
    ownHeader: true,
    link: {path: 'books/:host/:translationId/:book/:chapter', parse: numbers},
  },
  {
    name: 'Search',
    component: SearchPage,
    title: 'searchPage.title',
    ownHeader: true,
    link: 'search',
  },
  {
    name: 'Marks',
    component: MarksPage,
    title: 'marksPage.title',
    link: 'marks',
  },
  {name: 'Note', component: NotePage, title: 'notePage.title', link: 'note'},
  {
    name: 'Downloads',
    component: DownloadsPage,
    title: 'downloadsPage.title',
    link: 'downloads',
  },
  {
    name: 'Licences',
    component: LicencesPage,
    title: 'licencesPage.title',
    link: 'licences',
  },
];
