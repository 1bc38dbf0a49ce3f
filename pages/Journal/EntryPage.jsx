import {useCallback} from 'react';

import useLoad from '../../components/hooks/useLoad';
import Page from '../../components/layout/Page';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import {readDrafts} from '../../data/database/drafts';
import {readEntry} from '../../data/database/journal';
import {AppError} from '../../logic/AppError';
import {idSchema} from '../../logic/api/sync';
import EntryEditor from './EntryEditor';
import OwnerOnly from './OwnerOnly';

function LoadedEntry(props) {
  const {id} = props;
  const {data, error, reload} = useLoad(
    useCallback(async () => {
      if (!idSchema.safeParse(id).success) {
        throw new AppError('not_found');
      }
      return {
        entry: await readEntry(id),
        draft: (await readDrafts()).find((draft) => draft.id === id),
      };
    }, [id]),
  );

  if (data) {
    return <EntryEditor id={id} {...data} />;
  }
  return (
    <Page>
      {error ? (
        <ErrorNotice error={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}

export default function EntryPage(props) {
  return (
    <OwnerOnly>
      <LoadedEntry id={props.route.params?.id} />
    </OwnerOnly>
  );
}
