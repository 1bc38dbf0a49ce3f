import {daySchema} from '../../logic/api/daily';
import {monthDayOf} from '../../logic/daily/dates';
import {serverAddress} from '../device/serverAddress';
import {request} from './client';

export const fetchDay = (date, translationId) =>
  request(
    {url: `/daily/${monthDayOf(date)}`, params: {translationId}},
    daySchema,
  );

export const paintingUrl = (day) => serverAddress + day.paintingImageUrl;
