import {useEffect, useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import TranslationList from '../components/bibles/TranslationList';
import TranslationRow from '../components/bibles/TranslationRow';
import ActionButton from '../components/buttons/ActionButton';
import useAndroidBack from '../components/hooks/useAndroidBack';
import useIsCramped from '../components/hooks/useIsCramped';
import useStrings from '../components/hooks/useStrings';
import LanguageChoices from '../components/inputs/LanguageChoices';
import Page from '../components/layout/Page';
import PageHeader from '../components/layout/PageHeader';
import SurfaceCard from '../components/layout/SurfaceCard';
import EmptyState from '../components/states/EmptyState';
import {downloadAsked, selectDownloads} from '../data/store/downloads';
import {
  defaultTranslationChosen,
  selectDefaultTranslationId,
  settingsChanged,
} from '../data/store/settings';
import {
  DEFAULT_TRANSLATION_IDS,
  findTranslation,
} from '../logic/bible/translations';

const pageId = 'onboardingPage';
const STEPS = ['language', 'translation', 'account'];

/** A server may lack a language's usual Bible and have another in it. */
function usePreselectOffered(translationId, isPreselected) {
  const dispatch = useDispatch();
  const offered = useSelector((state) => selectDownloads(state).offered);
  useEffect(() => {
    const {locale} = findTranslation(translationId);
    const other = Object.keys(offered).find(
      (id) => findTranslation(id)?.locale === locale,
    );
    if (isPreselected && other && !offered[translationId]) {
      dispatch(defaultTranslationChosen(other));
    }
  }, [dispatch, isPreselected, offered, translationId]);
}

/** `onDone` gets the screen to open above Today, if any. */
export default function OnboardingPage(props) {
  const {onDone} = props;
  const dispatch = useDispatch();
  const translationId = useSelector(selectDefaultTranslationId);
  const {t} = useStrings();
  const [index, setIndex] = useState(0);
  const step = STEPS[index];
  // Two large buttons would leave no room above them.
  const footerScrolls = useIsCramped() && step === 'account';

  const goBack = index > 0 && (() => setIndex(index - 1));
  useAndroidBack(goBack);

  const [isPreselected, setIsPreselected] = useState(true);
  usePreselectOffered(translationId, isPreselected && step === 'translation');

  const chooseTranslation = (id) => {
    setIsPreselected(false);
    dispatch(defaultTranslationChosen(id));
  };
  const chooseLanguage = (uiLanguage) => {
    dispatch(settingsChanged({uiLanguage}));
    dispatch(defaultTranslationChosen(DEFAULT_TRANSLATION_IDS[uiLanguage]));
    setIsPreselected(true);
  };
  const goOn = () => {
    if (step === 'translation') {
      dispatch(downloadAsked(translationId));
    }
    setIndex(index + 1);
  };

  const footer =
    step === 'account' ? (
      <>
        <ActionButton label={t(`${pageId}.guest`)} onPress={() => onDone()} />
        <ActionButton
          label={t('signInPage.title')}
          look="outlined"
          onPress={() => onDone('SignIn')}
        />
      </>
    ) : (
      <ActionButton label={t('common.continue')} onPress={goOn} />
    );

  return (
    <>
      <PageHeader onBack={goBack} title={t(`${pageId}.${step}`)} />
      <Page footer={!footerScrolls && footer} key={step} testID={pageId}>
        {step === 'language' && (
          <>
            <EmptyState
              icon="book-open-page-variant"
              message={t(`${pageId}.welcome`)}
              title={t('common.appName')}
            />
            <LanguageChoices onChoose={chooseLanguage} />
          </>
        )}
        {step === 'translation' && (
          <>
            <Text variant="bodyLarge">{t(`${pageId}.translationHint`)}</Text>
            <TranslationList
              renderRow={(translation) => (
                <TranslationRow
                  chosen={translation.id === translationId}
                  key={translation.id}
                  onChoose={chooseTranslation}
                  translation={translation}
                />
              )}
            />
          </>
        )}
        {step === 'account' && (
          <>
            <SurfaceCard flush>
              <TranslationRow
                chosen
                onChoose={chooseTranslation}
                translation={findTranslation(translationId)}
              />
            </SurfaceCard>
            <EmptyState
              icon="account-heart-outline"
              message={t(`${pageId}.accountHint`)}
            />
          </>
        )}
        {footerScrolls && footer}
      </Page>
    </>
  );
}
