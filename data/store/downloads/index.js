import {z} from 'zod';

import {TRANSLATION_IDS} from '../../../logic/bible/translations';
import {fetchTranslations} from '../../api/bibles';
import saga from './saga';
import slice, {offersLoaded} from './slice';

export * from './slice';

const byTranslation = (value) =>
  z.partialRecord(z.enum(TRANSLATION_IDS), value);
const file = z.object({id: z.string(), sizeBytes: z.int(), sha256: z.string()});

const stored = z.object({
  offered: byTranslation(file.extend({hasAudio: z.string()})),
  installed: byTranslation(file.extend({downloadedAt: z.iso.datetime()})),
  wanted: byTranslation(z.literal(true)),
});

export const refreshOffers = () => async (dispatch) => {
  dispatch(offersLoaded(await fetchTranslations()));
};

export default {slice, saga, stored};
