import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';

import {fetchAskStatus} from '../../data/api/ask';
import {selectSettings, settingsChanged} from '../../data/store/settings';
import ConsentPopup from './ConsentPopup';

const recipientOf = ({source, providerName}) => `${source}:${providerName}`;

/** Consent names its recipient, so a new AI provider means asking again. */
const isCovered = ({aiConsentAt, aiConsentTo}, status) =>
  aiConsentAt !== null &&
  (status.source === 'library' || aiConsentTo === recipientOf(status));

/**
 * Await `hasConsent(signal?)` before sending a user's words, and draw
 * `consentPopup`. It rejects when the server can't be reached.
 */
export default function useAiConsent() {
  const dispatch = useDispatch();
  const store = useStore();
  const [asking, setAsking] = useState(null);

  async function hasConsent(signal) {
    const status = await fetchAskStatus(signal);
    const settings = selectSettings(store.getState());
    return (
      settings.aiEnabled &&
      (isCovered(settings, status) ||
        new Promise((resolve) => setAsking({status, resolve, open: true})))
    );
  }

  function decide(allowed) {
    if (allowed) {
      dispatch(
        settingsChanged({
          aiConsentAt: new Date().toISOString(),
          aiConsentTo: recipientOf(asking.status),
        }),
      );
    }
    asking.resolve(allowed);
    setAsking({...asking, open: false});
  }

  const consentPopup = asking && (
    <ConsentPopup
      onDecide={decide}
      status={asking.status}
      visible={asking.open}
    />
  );
  return {hasConsent, consentPopup};
}
