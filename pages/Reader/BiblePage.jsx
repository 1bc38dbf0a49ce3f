import {useCallback, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {selectTabPlace, tabMoved, whereLeftOff} from '../../data/store/reading';
import ReaderView from './ReaderView';

/** The Bible tab. */
export default function BiblePage() {
  const dispatch = useDispatch();
  const store = useStore();
  const [firstPlace] = useState(() => whereLeftOff(store.getState()));
  const place = useSelector(selectTabPlace) ?? firstPlace;
  const move = useCallback((next) => dispatch(tabMoved(next)), [dispatch]);

  return <ReaderView host="tab" onMove={move} place={place} />;
}
