import {syncReplySchema} from '../../logic/api/sync';
import {request} from './client';

export const postSync = (data, headers) =>
  request({method: 'post', url: '/sync', data, headers}, syncReplySchema);
