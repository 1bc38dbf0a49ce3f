import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import EmptyState from '../../components/states/EmptyState';
import {selectUser} from '../../data/store/session';

/** Asks a guest to sign in, and starts its children afresh for each user. */
export default function OwnerOnly(props) {
  const {children} = props;
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const {t} = useStrings();

  if (user) {
    return <Fragment key={user.id}>{children}</Fragment>;
  }
  return (
    <Page testID="journalPage.guest">
      <EmptyState
        icon="notebook-heart-outline"
        message={t('journalPage.guest')}
        title={t('journalPage.guestTitle')}>
        <ActionButton
          label={t('signInPage.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </EmptyState>
    </Page>
  );
}
