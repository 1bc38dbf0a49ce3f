import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import {selectAsk} from '../../data/store/ask';

export default function RemainingCount() {
  const count = useSelector((state) => selectAsk(state).remaining);
  const {t} = useStrings();
  return (
    count !== null && (
      <Caption testID="askPage.remaining">
        {t('askPage.remaining', {count})}
      </Caption>
    )
  );
}
