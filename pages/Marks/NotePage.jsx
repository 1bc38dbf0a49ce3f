import {useCallback} from 'react';
import uuid from 'react-native-uuid';

import PassageText from '../../components/bibles/PassageText';
import useLoad from '../../components/hooks/useLoad';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import Caption from '../../components/text/Caption';
import {readMark} from '../../data/database/marks';
import {findTranslation} from '../../logic/bible/translations';
import {newNote} from '../../logic/marks/editing';
import {fromWire} from '../../logic/references/wire';
import NoteEditor from './NoteEditor';

export default function NotePage(props) {
  const {id, translationId, verseRef = ''} = props.route.params ?? {};
  const labelOf = useReferenceLabel();
  const {t} = useStrings();
  const range = fromWire(verseRef);
  const {
    data: note,
    error,
    reload,
  } = useLoad(
    useCallback(
      async () =>
        (id && (await readMark(id))) || {
          ...newNote(translationId, verseRef),
          id: uuid.v4(),
        },
      [id, translationId, verseRef],
    ),
  );

  if (!range || !findTranslation(translationId)) {
    return <EmptyState icon="link-off" message={t('readerPage.badLink')} />;
  }
  return (
    <Page testID="notePage">
      <SurfaceCard>
        <Caption variant="titleSmall">{labelOf(range, translationId)}</Caption>
        <PassageText
          numberOfLines={4}
          range={range}
          size={16}
          translationId={translationId}
        />
      </SurfaceCard>
      {error && <ErrorNotice error={error} onRetry={reload} />}
      {note && <NoteEditor note={note} />}
    </Page>
  );
}
