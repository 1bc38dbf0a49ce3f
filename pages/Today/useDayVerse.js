import {useDispatch} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import {countToday} from '../../data/store/daily/habit';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';

/** The verse's citation, and `open`, which also counts for the streak. */
export default function useDayVerse({translationId, verseRef}) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const openPassage = useOpenPassage();
  const labelOf = useReferenceLabel();
  const range = fromWire(verseRef);
  const {shortName} = findTranslation(translationId);
  return {
    citation: `${labelOf(range, translationId)} (${shortName})`,
    open() {
      openPassage(range, translationId);
      attempt(() => dispatch(countToday()));
    },
  };
}
