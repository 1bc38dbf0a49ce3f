import {replica} from './replica';

// A draft is an entry as it stands in the editor, kept on this device only.
const PREFIX = 'draft.';

export const readDrafts = () =>
  replica.withShelf(async (shelf) =>
    shelf.read((await shelf.keys()).filter((key) => key.startsWith(PREFIX))),
  );

export const keepDraft = (draft) =>
  replica.withShelf((shelf) => shelf.write([[PREFIX + draft.id, draft]]));

export const dropDraft = (id) =>
  replica.withShelf((shelf) => shelf.remove([PREFIX + id]));
