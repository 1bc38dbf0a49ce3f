import AnswerPage from '../../pages/Ask/AnswerPage';
import AskPage from '../../pages/Ask/AskPage';

export default [
  {name: 'Ask', component: AskPage, title: 'askPage.title', link: 'questions'},
  {
    name: 'Answer',
    component: AnswerPage,
    title: 'askPage.title',
    link: 'questions/:id',
  },
];
