import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {errorKey} from '../../components/hooks/useStrings';
import {readMarksIn} from '../../data/database/marks';
import {toastShown} from '../../data/store/appStatus';
import {selectMarksRevision} from '../../data/store/marks';
import {toKjv} from '../../logic/bible/numbering';
import {rangeOfVerses} from '../../logic/bible/selection';
import {marksByVerse} from '../../logic/marks/display';

const NO_MARKS = [];

/** The KJV span of all the verses: some may stand in another chapter there. */
function kjvSpan(place, verses) {
  const ranges = verses.map((entry) =>
    toKjv(place.translationId, rangeOfVerses(place, [entry])),
  );
  return {
    start: Math.min(...ranges.map(({start}) => start)),
    end: Math.max(...ranges.map(({end}) => end)),
  };
}

export default function useChapterMarks(place, verses) {
  const dispatch = useDispatch();
  const revision = useSelector(selectMarksRevision);
  const [marks, setMarks] = useState(NO_MARKS);

  useEffect(() => {
    let current = true;
    readMarksIn(kjvSpan(place, verses)).then(
      // The same empty list spares most chapter turns a second render.
      (found) => current && setMarks(found.length > 0 ? found : NO_MARKS),
      (error) =>
        error.code !== 'storage_unavailable' &&
        dispatch(toastShown(errorKey(error))),
    );
    return () => {
      current = false;
    };
  }, [dispatch, place, verses, revision]);

  const marksOfVerses = useMemo(
    () => marksByVerse(marks, place, verses),
    [marks, place, verses],
  );
  return {marks, marksOfVerses};
}
