import {useCallback, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import useLoad from '../../components/hooks/useLoad';
import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import Page, {pageContent} from '../../components/layout/Page';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import {readLatestMarks} from '../../data/database/marks';
import {saveMarks, selectMarksRevision} from '../../data/store/marks';
import {groupMarks} from '../../logic/marks/display';
import {removed} from '../../logic/marks/editing';
import {MARK_KINDS} from '../../logic/marks/mark';
import MarkCard from './MarkCard';

const pageId = 'marksPage';
const PAGE_SIZE = 200;

export default function MarksPage() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const {t} = useStrings();
  const revision = useSelector(selectMarksRevision);
  const [kind, setKind] = useState('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [doomed, setDoomed] = useState(null);

  const {error, latest, reload} = useLoad(
    useCallback(
      async () => ({
        revision,
        marks: await readLatestMarks(kind === 'all' ? null : kind, limit),
      }),
      [kind, limit, revision],
    ),
  );
  const groups = useMemo(() => groupMarks(latest?.marks ?? []), [latest]);

  const remove = ({marks}) => {
    setDoomed(null);
    attempt(() => dispatch(saveMarks(marks.map(removed))));
  };

  function whenEmpty() {
    if (error) {
      return <ErrorNotice error={error} onRetry={reload} />;
    }
    return latest ? (
      <EmptyState icon="marker" message={t(`${pageId}.empty`)} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Page scrolls={false} testID={pageId}>
      <FlatList
        ListEmptyComponent={whenEmpty()}
        ListHeaderComponent={
          <ChoiceChips
            label={t('common.filter')}
            onChange={setKind}
            options={['all', ...MARK_KINDS].map((value) => ({
              value,
              label: t(`${pageId}.kinds.${value}`),
            }))}
            value={kind}
          />
        }
        contentContainerStyle={pageContent}
        data={error ? [] : groups}
        initialNumToRender={5}
        onEndReached={() =>
          latest?.marks.length === limit && setLimit(limit + PAGE_SIZE)
        }
        onEndReachedThreshold={1}
        renderItem={({item}) => (
          <MarkCard
            group={item}
            onRemove={item.kind === 'note' ? setDoomed : remove}
          />
        )}
        windowSize={5}
      />
      <ConfirmPopup
        confirmLabel={t('common.delete')}
        message={t('common.cannotUndo')}
        onClose={() => setDoomed(null)}
        onConfirm={() => doomed && remove(doomed)}
        title={t(`${pageId}.deleteNote`)}
        visible={doomed !== null}
      />
    </Page>
  );
}
