import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import useToday from '../../components/hooks/useToday';
import Headline from '../../components/layout/Headline';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import Glyph from '../../components/text/Glyph';
import {
  finishDevotional,
  selectDevotionalDoneOn,
} from '../../data/store/daily/habit';
import {addDays} from '../../logic/daily/dates';
import {leadsWithReadings} from '../../logic/daily/reading';
import DayOrWait from './DayOrWait';
import DayVerse from './DayVerse';
import PassageCard from './PassageCard';
import PrayerText from './PrayerText';
import ReadingCard from './ReadingCard';
import useDayVerse from './useDayVerse';

const pageId = 'devotionalPage';

function PrayerCard(props) {
  const {t} = useStrings();
  return (
    <SurfaceCard>
      <Headline>{t('todayPage.prayer')}</Headline>
      <PrayerText testID={`${pageId}.prayer`} {...props} />
    </SurfaceCard>
  );
}

function EnglishReadings(props) {
  const {day} = props;
  return (
    <>
      {day.readings.map((reading, index) => (
        <ReadingCard
          key={index}
          reading={reading}
          translationId={day.translationId}
        />
      ))}
      <PrayerCard locale="en">{day.devotionalPrayer}</PrayerCard>
    </>
  );
}

function OfferedReadings(props) {
  const {day} = props;
  const {t} = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SurfaceCard flush>
        <ListRow
          aria-expanded={isOpen}
          detail={t(`${pageId}.inEnglish`)}
          icon="translate"
          onPress={() => setIsOpen(!isOpen)}
          testID={`${pageId}.offer`}
          title={t(`${pageId}.readings`)}
          trailing={<Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        />
      </SurfaceCard>
      {isOpen && <EnglishReadings day={day} />}
    </>
  );
}

function Devotional(props) {
  const {date, day} = props;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const isDone = useSelector(selectDevotionalDoneOn) === date;
  const {citation, open} = useDayVerse(day);
  const {t, locale} = useStrings();
  const isEnglish = locale === 'en';
  return (
    <>
      <SurfaceCard onPress={open}>
        <DayVerse citation={citation} day={day} />
      </SurfaceCard>
      {!leadsWithReadings(day, locale) && <PassageCard day={day} />}
      {isEnglish ? (
        <EnglishReadings day={day} />
      ) : (
        <PrayerCard locale={locale}>{day.shortPrayers[locale]}</PrayerCard>
      )}
      <ActionButton
        icon={isDone ? 'check-circle' : 'check'}
        label={t(`${pageId}.${isDone ? 'done' : 'markDone'}`)}
        look={isDone ? 'outlined' : 'filled'}
        onPress={() => attempt(() => dispatch(finishDevotional(date)))}
        testID={`${pageId}.markDone`}
      />
      {!isEnglish && day.readings.length > 0 && <OfferedReadings day={day} />}
    </>
  );
}

export default function DevotionalPage() {
  const today = useToday();
  const [openedOn] = useState(today);
  // Midnight doesn't change the page under someone who is reading it.
  const date = openedOn === addDays(today, -1) ? openedOn : today;
  return (
    <Page testID={pageId}>
      <DayOrWait date={date}>
        {(day) => <Devotional date={date} day={day} />}
      </DayOrWait>
    </Page>
  );
}
