import {useEffect, useState} from 'react';

import {findDanger} from '../../logic/ask/care';
import useStrings from '../hooks/useStrings';
import NoticeBanner from '../states/NoticeBanner';
import Helplines from './Helplines';

/** Checked at a pause in typing, so that half a sentence doesn't move the field. */
const PAUSE_MS = 500;

const dangerIn = (text) => (text ? findDanger(text) : null);

/**
 * A kind word and where to get help, when `text` shows danger. It needs no
 * server, so no limit, consent or connection can hide it.
 */
export default function CareNotice(props) {
  const {text} = props;
  const {t} = useStrings();
  const [danger, setDanger] = useState(() => dangerIn(text));

  useEffect(() => {
    const timer = setTimeout(() => setDanger(dangerIn(text)), PAUSE_MS);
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
