import {use, useState} from 'react';

import BookList from '../../components/bibles/BookList';
import TranslationPopup from '../../components/bibles/TranslationPopup';
import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import WrapRow from '../../components/layout/WrapRow';
import SheetPopup from '../../components/popups/SheetPopup';
import {bookName} from '../../logic/bible/bookNames';
import {findTranslation} from '../../logic/bible/translations';
import {FiltersContext} from './SearchState';

const PARTS = ['all', 'old', 'new'];

/** `scope` is one of PARTS, or the number of a book. */
export default function SearchFilters() {
  const {onScope, onTranslation, scope, translationId} = use(FiltersContext);
  const {t, locale} = useStrings();
  const [popup, setPopup] = useState(null);
  const close = () => setPopup(null);
  const chooseScope = (chosen) => {
    close();
    onScope(chosen);
  };
  const nameOf = (value) =>
    PARTS.includes(value) ? t(`testaments.${value}`) : bookName(value, locale);

  return (
    <WrapRow>
      <ActionButton
        icon="translate"
        label={findTranslation(translationId).shortName}
        look="outlined"
        onPress={() => setPopup('translation')}
        testID="searchPage.translation"
      />
      <ActionButton
        icon="filter-variant"
        label={nameOf(scope)}
        look={scope === 'all' ? 'outlined' : 'filled'}
        onPress={() => setPopup('scope')}
        testID="searchPage.scope"
      />
      <TranslationPopup
        chosenId={translationId}
        onChoose={onTranslation}
        onClose={close}
        visible={popup === 'translation'}
      />
      <SheetPopup
        onClose={close}
        title={t('searchPage.scope')}
        visible={popup === 'scope'}>
        <ChoiceChips
          label={t('searchPage.scope')}
          onChange={chooseScope}
          options={PARTS.map((value) => ({value, label: nameOf(value)}))}
          value={scope}
        />
        <BookList isOnCard onChoose={chooseScope} presentBook={scope} />
      </SheetPopup>
    </WrapRow>
  );
}
