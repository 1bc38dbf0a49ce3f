import AboutPage from '../../pages/Account/AboutPage';
import AccountPage from '../../pages/Account/AccountPage';
import ChangePasswordPage from '../../pages/Account/ChangePasswordPage';
import DeleteAccountPage from '../../pages/Account/DeleteAccountPage';
import PaywallPage from '../../pages/Account/PaywallPage';
import PrivacyPage from '../../pages/Account/PrivacyPage';
import SignInPage from '../../pages/Account/SignInPage';
import ChurchAdminPage from '../../pages/Church/ChurchAdminPage';
import ChurchPage from '../../pages/Church/ChurchPage';

export default [
  ['SignIn', SignInPage, 'signInPage', 'sign-in'],
  ['Paywall', PaywallPage, 'paywallPage', 'subscription'],
  ['Account', AccountPage, 'accountPage', 'my-account'],
  ['ChangePassword', ChangePasswordPage, 'passwordPage', 'change-password'],
  ['DeleteAccount', DeleteAccountPage, 'deleteAccountPage', 'delete-account'],
  ['Church', ChurchPage, 'churchPage', 'my-church'],
  ['ChurchAdmin', ChurchAdminPage, 'churchAdminPage', 'church-admin'],
  ['Privacy', PrivacyPage, 'privacyPage', 'privacy'],
  ['About', AboutPage, 'aboutPage', 'about'],
].map(([name, component, pageId, link]) => ({
  name,
  component,
  title: `${pageId}.title`,
  link,
}));
