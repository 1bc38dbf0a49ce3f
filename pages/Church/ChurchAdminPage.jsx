import useStrings from '../../components/hooks/useStrings';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import SignedInPage from '../Account/SignedInPage';
import AdministeredCard from './AdministeredCard';
import useChurches from './useChurches';

const pageId = 'churchAdminPage';

export default function ChurchAdminPage() {
  const {t} = useStrings();
  const {churches, error, reload} = useChurches();
  const administered = churches?.administered;

  return (
    <SignedInPage testID={pageId}>
      {error ? (
        <ErrorNotice error={error} onRetry={reload} />
      ) : (
        !administered && <LoadingState />
      )}
      {administered?.length === 0 && (
        <EmptyState icon="church-outline" message={t(`${pageId}.none`)} />
      )}
      {administered?.map((church) => (
        <AdministeredCard church={church} key={church.id} onChanged={reload} />
      ))}
    </SignedInPage>
  );
}
