import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  DEFAULT_TRANSLATION_IDS,
  TRANSLATION_IDS,
  findTranslation,
  inScript,
} from '../../logic/bible/translations';
import {LOCALES} from '../../logic/localization/locales';
import {deviceLocale} from '../device/deviceLocale';
import {userLeft} from './session';

export const THEMES = ['system', 'light', 'dark'];
export const SCRIPTS = ['hans', 'hant'];
export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75, 2];

const SCRIPT_LOCALES = {hans: 'zh-Hans', hant: 'zh-Hant'};

const NO_CONSENT = {aiConsentAt: null, aiConsentTo: null};

const withoutConsent = (state) => ({...state, ...NO_CONSENT});

const stored = z.object({
  onboarded: z.boolean(),
  uiLanguage: z.enum(LOCALES),
  defaultTranslationId: z.enum(TRANSLATION_IDS),
  script: z.enum(SCRIPTS),
  theme: z.enum(THEMES),
  textScale: z.literal(TEXT_SCALES),
  aiEnabled: z.boolean(),
  aiConsentAt: z.iso.datetime().nullable(),
  aiConsentTo: z.string().nullable(),
});

function initialState() {
  const uiLanguage = deviceLocale();
  return {
    onboarded: false,
    uiLanguage,
    defaultTranslationId: DEFAULT_TRANSLATION_IDS[uiLanguage],
    script: uiLanguage === 'zh-Hant' ? 'hant' : 'hans',
    theme: 'system',
    textScale: 1,
    aiEnabled: true,
    ...NO_CONSENT,
  };
}

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}) {
      Object.assign(state, payload);
    },
    defaultTranslationChosen(state, {payload: id}) {
      const {script} = findTranslation(id);
      state.defaultTranslationId = id;
      state.script = SCRIPTS.includes(script) ? script : state.script;
    },
    consentWithdrawn: withoutConsent,
    scriptChosen(state, {payload: script}) {
      state.script = script;
      state.defaultTranslationId = inScript(state.defaultTranslationId, script);
      if (state.uiLanguage.startsWith('zh')) {
        state.uiLanguage = SCRIPT_LOCALES[script];
      }
    },
  },
  // Consent is a person's, not the device's.
  extraReducers: (builder) => builder.addCase(userLeft, withoutConsent),
  selectors: {
    selectSettings: (state) => state,
    selectLocale: (state) => state.uiLanguage,
    selectDefaultTranslationId: (state) => state.defaultTranslationId,
  },
});

export const {
  settingsChanged,
  consentWithdrawn,
  defaultTranslationChosen,
  scriptChosen,
} = slice.actions;
export const {selectSettings, selectLocale, selectDefaultTranslationId} =
  slice.selectors;

export default {slice, stored};
