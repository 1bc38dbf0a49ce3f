import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import useToday from '../../components/hooks/useToday';
import Page from '../../components/layout/Page';
import Caption from '../../components/text/Caption';
import {openPrayer, selectOpened} from '../../data/store/pray/opens';
import LibraryStatus from './LibraryStatus';
import PassageLink from './PassageLink';
import ProseCard from './ProseCard';
import useLibrary from './useLibrary';

const pageId = 'prayerPage';

export default function PrayerPage(props) {
  const {route} = props;
  const {id} = route.params;
  const {t} = useStrings();
  // A prayer left open past midnight is not opened again.
  const [date] = useState(useToday());
  const opened = useSelector((state) => selectOpened(state, date));
  const loaded = useLibrary('prayer', id, {
    fetch: useCallback((item) => openPrayer(item, date), [date]),
    mayShow: () => opened.includes(id),
  });
  const {content: prayer, error} = loaded;

  return (
    <Page testID={pageId}>
      <LibraryStatus
        {...loaded}
        message={
          error?.code === 'daily_limit' ? t(`${pageId}.limit`) : undefined
        }
      />
      {prayer && (
        <>
          <ProseCard
            heading={prayer.theme}
            testID={`${pageId}.text`}
            text={prayer.text}
          />
          <PassageLink reference={prayer.reference} />
          <Caption>{t('prayPage.modelWritten')}</Caption>
        </>
      )}
    </Page>
  );
}
