import {useMemo} from 'react';

import {findDanger} from '../../logic/ask/care';
import useStrings from '../hooks/useStrings';
import NoticeBanner from '../states/NoticeBanner';
import Helplines from './Helplines';

/**
 * A kind word and where to get help, when `text` shows danger. It needs no
 * server, so no limit, consent or connection can hide it.
 */
export default function CareNotice(props) {
  const {text} = props;
  const {t} = useStrings();
  const danger = useMemo(() => (text ? findDanger(text) : null), [text]);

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
