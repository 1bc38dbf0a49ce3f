import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {bookName} from '../../logic/bible/bookNames';
import {TESTAMENTS} from '../../logic/bible/testaments';
import ActionButton from '../buttons/ActionButton';
import useStrings from '../hooks/useStrings';
import WrapRow from '../layout/WrapRow';
import SectionTitle from '../text/SectionTitle';

const numbersFrom = ([first, last]) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** The 66 books, as many to a line as their names allow. */
export default function BookList(props) {
  const {isOnCard, onChoose, presentBook} = props;
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const tile = {backgroundColor: isOnCard ? colors.tint : colors.card};

  return Object.entries(TESTAMENTS).map(([testament, books]) => (
    <Fragment key={testament}>
      <SectionTitle>{t(`testaments.${testament}`)}</SectionTitle>
      <WrapRow>
        {numbersFrom(books).map((book) => (
          <ActionButton
            key={book}
            label={bookName(book, locale)}
            look={book === presentBook ? 'filled' : 'text'}
            onPress={() => onChoose(book)}
            style={[styles.book, book !== presentBook && tile]}
          />
        ))}
      </WrapRow>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  book: {flexGrow: 1, minWidth: '31%'},
});
