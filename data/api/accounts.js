import {sessionSchema} from '../../logic/api/accounts';
import {request} from './client';

const post = (url, data, schema) =>
  request({method: 'post', url, data}, schema);

export const postSignUp = (form) => post('/auth/sign-up', form, sessionSchema);

export const postSignIn = (form) => post('/auth/sign-in', form, sessionSchema);

export const postSignOut = () => post('/auth/sign-out', {});
