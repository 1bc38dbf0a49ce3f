import PaywallPage from '../../pages/Account/PaywallPage';
import SignInPage from '../../pages/Account/SignInPage';

export default [
  {
    name: 'SignIn',
    component: SignInPage,
    title: 'signInPage.title',
    link: 'sign-in',
  },
  {
    name: 'Paywall',
    component: PaywallPage,
    title: 'paywallPage.title',
    link: 'subscription',
  },
];
