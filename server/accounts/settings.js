import {z} from 'zod';

import {urlSetting} from '../settings.js';

export default {
  SMTP_URL: urlSetting('smtp', 'smtps').optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an e-mail address')
    .default('Bible Reading Prayer <no-reply@localhost>'),
};
