import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import BookList from '../components/bibles/BookList';
import ActionButton from '../components/buttons/ActionButton';
import useStrings from '../components/hooks/useStrings';
import Page from '../components/layout/Page';
import PageHeader from '../components/layout/PageHeader';
import WrapRow from '../components/layout/WrapRow';
import {tabMoved} from '../data/store/reading';
import {selectDefaultTranslationId} from '../data/store/settings';
import {bookName} from '../logic/bible/bookNames';
import {chapterCount} from '../logic/bible/books';
import {findTranslation} from '../logic/bible/translations';
import {FONT_SCALE} from '../styles/fontScale';

const pageId = 'booksPage';

/** Picks a book, then a chapter, for the reader that opened it. */
export default function BooksPage(props) {
  const {navigation, route} = props;
  const {host, ...from} = route.params;
  const dispatch = useDispatch();
  const defaultId = useSelector(selectDefaultTranslationId);
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const [book, setBook] = useState(null);

  const open = (chosen) => {
    const translationId = findTranslation(from.translationId)?.id ?? defaultId;
    const place = {translationId, ...chosen};
    if (host === 'tab') {
      dispatch(tabMoved(place));
      // After a reload the tabs have forgotten which one opened this.
      navigation.popTo('Tabs', {screen: 'Bible'});
    } else {
      navigation.popTo('Passage', place);
    }
  };
  const chooseBook = (chosen) =>
    chapterCount(chosen) === 1
      ? open({book: chosen, chapter: 1})
      : setBook(chosen);

  // Back goes from the chapters to the books first.
  usePreventRemove(book !== null, ({data: {action}}) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setBook(null),
  );

  return (
    <>
      <PageHeader
        onBack={navigation.goBack}
        title={book ? bookName(book, locale) : t(`${pageId}.title`)}
      />
      <Page key={book} testID={pageId}>
        {book ? (
          <WrapRow>
            {Array.from({length: chapterCount(book)}, (_, index) => {
              const chapter = index + 1;
              const isPresent = book === from.book && chapter === from.chapter;
              return (
                <ActionButton
                  key={chapter}
                  label={`${chapter}`}
                  look={isPresent ? 'filled' : 'text'}
                  onPress={() => open({book, chapter})}
                  style={[
                    styles.chapter,
                    !isPresent && {backgroundColor: colors.card},
                  ]}
                />
              );
            })}
          </WrapRow>
        ) : (
          <BookList onChoose={chooseBook} presentBook={from.book} />
        )}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  chapter: {minWidth: 67 * FONT_SCALE},
});
