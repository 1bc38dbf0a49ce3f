import StudyPage from '../../pages/Study/StudyPage';

export default [
  {
    name: 'Study',
    component: StudyPage,
    title: 'studyPage.title',
    ownHeader: true,
    link: {
      path: 'study-bible/:translationId/:book/:chapter',
      parse: {book: Number, chapter: Number, verse: Number},
    },
  },
];
