import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import {chapterKey, isValidPlace} from '../../logic/bible/places';
import {chapterRange} from '../../logic/bible/verseIds';
import StudyParts from './StudyParts';
import useStudy from './useStudy';

const pageId = 'studyPage';

function ChapterStudy(props) {
  const {place} = props;
  const {t} = useStrings();
  const {data: study, error, reload} = useStudy(place);

  if (study) {
    return (
      <StudyParts key={chapterKey(place)} study={study} verse={place.verse} />
    );
  }
  const isLocked = error?.status === 402 || error?.code === 'sign_in_required';
  return (
    <Page>
      {isLocked && (
        <EmptyState
          icon="school-outline"
          message={t(`${pageId}.offer`)}
          title={t(`${pageId}.studyBible`)}
        />
      )}
      {error ? (
        <ErrorNotice error={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}

/** Its params are a place in KJV numbering, and the translation being read. */
export default function StudyPage(props) {
  const {navigation, route} = props;
  const {t} = useStrings();
  const labelOf = useReferenceLabel();
  const place = route.params;
  const isValid = isValidPlace(place);
  const title = [
    t(`${pageId}.title`),
    isValid && labelOf(chapterRange(place.book, place.chapter), 'kjv'),
  ];

  return (
    <>
      <PageHeader
        onBack={navigation.goBack}
        title={title.filter(Boolean).join(' · ')}
      />
      {isValid ? (
        <ChapterStudy place={place} />
      ) : (
        <Page>
          <EmptyState icon="link-off" message={t('readerPage.badLink')} />
        </Page>
      )}
    </>
  );
}
