import {useEffect, useMemo, useState} from 'react';

import useLoad from '../hooks/useLoad';
import useStrings from '../hooks/useStrings';
import NoticeBanner from '../states/NoticeBanner';
import Helplines from './Helplines';
import loadCare from './loadCare';

/** Checked at a pause in typing, so that half a sentence doesn't move the field. */
const PAUSE_MS = 500;

/**
 * A kind word and where to get help, when `text` shows danger. It needs no
 * server, so no limit, consent or connection can hide it.
 */
export default function CareNotice(props) {
  const {text} = props;
  const {t} = useStrings();
  const {data: care} = useLoad(loadCare);
  const [checked, setChecked] = useState(text);
  const danger = useMemo(
    () => (care && checked ? care.findDanger(checked) : null),
    [care, checked],
  );

  useEffect(() => {
    const timer = setTimeout(() => setChecked(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    danger && (
      <NoticeBanner
        icon="hand-heart-outline"
        message={t(
          danger.isClear ? `care.${danger.kind}.word` : 'care.helpWord',
        )}
        testID="care">
        <Helplines kinds={danger.isClear ? [danger.kind] : undefined} />
      </NoticeBanner>
    )
  );
}
