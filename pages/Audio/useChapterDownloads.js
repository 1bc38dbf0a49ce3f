import {useSelector} from 'react-redux';

import useStrings, {errorKey} from '../../components/hooks/useStrings';
import {bookKey, selectAudioDownloads} from '../../data/store/audio/downloads';
import {chapterKey} from '../../logic/bible/places';
import {formatMegabytes} from '../../logic/localization/formats';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Where the download of some chapters of one book stands, in words too. */
export default function useChapterDownloads(places) {
  const {t, locale} = useStrings();
  const {saved, queue, progress, problems} = useSelector(selectAudioDownloads);
  const keys = places.map(chapterKey);
  const files = keys.map((key) => saved[key]).filter(Boolean);
  const queued = queue.filter((place) => keys.includes(chapterKey(place)));
  const problem = queued.length > 0 && problems[bookKey(queued[0])];
  const isWhole = files.length === places.length;

  const parts = [];
  if (files.length > 0) {
    const bytes = sum(files.map(({sizeBytes}) => sizeBytes));
    const counts = {saved: files.length, total: places.length};
    parts.push(
      isWhole ? t('audioPage.downloaded') : t('audioPage.chapters', counts),
      queued.length === 0 && formatMegabytes(bytes, locale),
    );
  }
  if (problem) {
    parts.push(t(errorKey(problem)));
  } else if (queued.length > 0) {
    const begun = sum(queued.map((place) => progress[chapterKey(place)] ?? 0));
    const fraction = (files.length + begun) / (files.length + queued.length);
    const percent = Math.floor(fraction * 100);
    parts.push(t('downloadsPage.downloading', {percent}));
  }
  const summary = parts.filter(Boolean).join(' · ');
  return {files, queued, problem, isWhole, summary};
}
