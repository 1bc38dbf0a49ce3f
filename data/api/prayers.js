import {
  createdPrayerSchema,
  openedPrayersSchema,
  prayerListSchema,
  writtenPrayerSchema,
} from '../../logic/api/prayers';
import {request} from './client';

export const fetchPrayers = (language) =>
  request({url: '/prayers', params: {language}}, prayerListSchema);

export const fetchPrayer = (language, id, {asGuest} = {}) =>
  request(
    {
      url: `/prayers/${encodeURIComponent(id)}`,
      params: {language},
      // axios never overwrites a header that is false.
      headers: asGuest && {Authorization: false},
    },
    writtenPrayerSchema,
  );

export const fetchOpenedPrayers = (signal) =>
  request({url: '/prayers/opened', signal}, openedPrayersSchema);

export const postPrayerWish = (data, signal) =>
  request(
    {method: 'post', url: '/prayers/create', data, signal},
    createdPrayerSchema,
  );

export const deleteCreatedPrayers = () =>
  request({method: 'delete', url: '/prayers/created'});
