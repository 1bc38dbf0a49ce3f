import {useSelector} from 'react-redux';

import {selectInstalled} from '../../data/store/downloads';
import {findTranslation} from '../../logic/bible/translations';
import ActionButton from '../buttons/ActionButton';
import useStrings from '../hooks/useStrings';
import ErrorNotice from '../states/ErrorNotice';

/** A Bible can't be read now: says why, and offers those on the device. */
export default function UnavailableNotice(props) {
  const {error, onChoose, onRetry, translationId} = props;
  const {t} = useStrings();
  const others = Object.keys(useSelector(selectInstalled))
    .filter((id) => id !== translationId)
    .map(findTranslation);
  const {name} = findTranslation(translationId);

  return (
    <ErrorNotice
      error={error}
      message={
        error.code === 'offline' ? t('readerPage.offline', {name}) : undefined
      }
      onRetry={onRetry}>
      {others.map((other) => (
        <ActionButton
          key={other.id}
          label={t('readerPage.useInstead', {name: other.name})}
          onPress={() => onChoose(other.id)}
        />
      ))}
    </ErrorNotice>
  );
}
