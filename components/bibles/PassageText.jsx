import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {loadVerses} from '../../data/store/scripture';
import {fromKjv} from '../../logic/bible/numbering';
import {joinVerses} from '../../logic/bible/selection';
import {findTranslation} from '../../logic/bible/translations';
import useLoad from '../hooks/useLoad';
import SerifText from '../text/SerifText';

/** The words of a KJV range, or nothing while they can't be had. */
export default function PassageText(props) {
  const {range, translationId, ...textProps} = props;
  const {start, end} = range;
  const dispatch = useDispatch();
  const {data: verses} = useLoad(
    useCallback(
      () =>
        dispatch(
          loadVerses(translationId, fromKjv(translationId, {start, end})),
        ),
      [dispatch, translationId, start, end],
    ),
  );

  return (
    verses?.length > 0 && (
      <SerifText locale={findTranslation(translationId).locale} {...textProps}>
        {joinVerses(verses, translationId)}
      </SerifText>
    )
  );
}
