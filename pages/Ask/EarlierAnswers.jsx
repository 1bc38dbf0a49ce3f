import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useLoad from '../../components/hooks/useLoad';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import SectionTitle from '../../components/text/SectionTitle';
import {loadAnswers, selectAsk} from '../../data/store/ask';
import {selectIsSignedIn} from '../../data/store/session';
import {localMoment} from '../../logic/localization/formats';

function EarlierAnswers() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {t, locale} = useStrings();
  const isSignedIn = useSelector(selectIsSignedIn);
  const answers = useSelector((state) => selectAsk(state).answers);
  const older = useSelector((state) => selectAsk(state).olderAnswers);
  const nextPage = useSelector((state) => selectAsk(state).nextPage);
  // Offline, those on the device are listed.
  useLoad(
    useCallback(
      () => isSignedIn && dispatch(loadAnswers()),
      [dispatch, isSignedIn],
    ),
  );

  return (
    answers.length > 0 && (
      <>
        <SectionTitle>{t('askPage.earlier')}</SectionTitle>
        <SurfaceCard flush testID="askPage.earlier">
          {[...answers, ...older].map(({createdAt, id, question}) => (
            <ListRow
              detail={localMoment(createdAt, locale).format('ll')}
              key={id}
              onPress={() => navigation.navigate('Answer', {id})}
              title={question}
              titleLines={2}
            />
          ))}
        </SurfaceCard>
        {nextPage && (
          <ActionButton
            label={t('askPage.older')}
            look="text"
            onPress={() => attempt(() => dispatch(loadAnswers(nextPage)))}
          />
        )}
      </>
    )
  );
}

export default memo(EarlierAnswers);
