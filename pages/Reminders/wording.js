import {momentOfTime} from '../../logic/daily/dates';
import {localMoment} from '../../logic/localization/formats';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const timeLabel = (time, locale) =>
  localMoment(momentOfTime(time), locale).format('LT');

/** `{weekday, name, shortName}` in the order of the locale's week. */
export const weekdaysIn = (locale) =>
  EVERY_DAY.map((place) => {
    const day = localMoment(Date.now(), locale).weekday(place);
    return {
      weekday: day.day(),
      name: day.format('dddd'),
      shortName: day.format('ddd'),
    };
  });

export const weekdaysLabel = (weekdays, {t, locale}) =>
  weekdays.length === EVERY_DAY.length
    ? t('remindersPage.everyDay')
    : weekdaysIn(locale)
        .filter(({weekday}) => weekdays.includes(weekday))
        .map(({shortName}) => shortName)
        .join(', ');
