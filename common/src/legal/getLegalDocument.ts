import type { Locale } from '../account/preferences';
import * as germanHelp from './de/help';
import * as germanPrivacy from './de/privacy';
import * as germanTerms from './de/terms';
import * as englishHelp from './en/help';
import * as englishPrivacy from './en/privacy';
import * as englishTerms from './en/terms';
import type { LegalDocument, LegalDocumentName, Operator } from './legalDocument';

const DOCUMENT_FACTORIES: Record<Locale, Record<LegalDocumentName, (operator: Operator) => LegalDocument>> = {
  en: {
    terms: englishTerms.createTerms,
    privacy: englishPrivacy.createPrivacyPolicy,
    childSafety: englishHelp.createChildSafetyStandards,
    safetyTips: englishHelp.createSafetyTips,
    support: englishHelp.createSupportPage,
  },
  de: {
    terms: germanTerms.createTerms,
    privacy: germanPrivacy.createPrivacyPolicy,
    childSafety: germanHelp.createChildSafetyStandards,
    safetyTips: germanHelp.createSafetyTips,
    support: germanHelp.createSupportPage,
  },
};

/** The one source of these texts, for the app and for the public pages. */
export function getLegalDocument(name: LegalDocumentName, locale: Locale, operator: Operator): LegalDocument {
  return DOCUMENT_FACTORIES[locale][name](operator);
}
