import {useCallback, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {
  selectLastPlace,
  selectTabPlace,
  tabMoved,
} from '../../data/store/reading';
import {selectDefaultTranslationId} from '../../data/store/settings';
import ReaderView from './ReaderView';

const whereLeftOff = (state) =>
  selectLastPlace(state) ?? {
    translationId: selectDefaultTranslationId(state),
    book: 1,
    chapter: 1,
  };

/** The Bible tab. */
export default function BiblePage() {
  const dispatch = useDispatch();
  const store = useStore();
  const [firstPlace] = useState(() => whereLeftOff(store.getState()));
  const place = useSelector(selectTabPlace) ?? firstPlace;
  const move = useCallback((next) => dispatch(tabMoved(next)), [dispatch]);

  return <ReaderView host="tab" onMove={move} place={place} />;
}
