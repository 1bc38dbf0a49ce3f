import PlanPage from '../../pages/Plans/PlanPage';
import PlansPage from '../../pages/Plans/PlansPage';
import CreatePrayerPage from '../../pages/Pray/CreatePrayerPage';
import PrayerPage from '../../pages/Pray/PrayerPage';

export default [
  {
    name: 'Prayer',
    component: PrayerPage,
    title: 'prayerPage.title',
    link: 'prayer/:id',
  },
  {
    name: 'CreatePrayer',
    component: CreatePrayerPage,
    title: 'createPrayerPage.title',
    link: 'create-prayer',
  },
  {
    name: 'Plans',
    component: PlansPage,
    title: 'plansPage.title',
    link: 'reading-plans',
  },
  {
    name: 'Plan',
    component: PlanPage,
    title: 'planPage.title',
    link: 'plan/:id',
  },
];
