import PlayerPage from '../../pages/Audio/PlayerPage';

export default [
  {
    name: 'Player',
    component: PlayerPage,
    title: 'audioPage.title',
    link: 'listen',
  },
];
