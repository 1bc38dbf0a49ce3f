import {useSelector} from 'react-redux';

import Page from '../../components/layout/Page';
import ErrorNotice from '../../components/states/ErrorNotice';
import {selectIsSignedIn} from '../../data/store/session';

/** A page that a link can bring a guest to: it then offers sign-in. */
export default function SignedInPage(props) {
  const {children, testID} = props;
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Page testID={testID}>
      {isSignedIn ? (
        children
      ) : (
        <ErrorNotice error={{code: 'sign_in_required'}} />
      )}
    </Page>
  );
}
