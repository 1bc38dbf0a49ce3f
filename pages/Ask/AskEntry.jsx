import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import {selectSettings} from '../../data/store/settings';

export default function AskEntry() {
  const navigation = useNavigation();
  const {aiEnabled} = useSelector(selectSettings);
  const {t} = useStrings();

  return (
    aiEnabled && (
      <SurfaceCard flush testID="askEntry">
        <ListRow
          detail={t('askPage.invitation')}
          icon="comment-question-outline"
          onPress={() => navigation.navigate('Ask')}
          title={t('askPage.title')}
        />
      </SurfaceCard>
    )
  );
}
