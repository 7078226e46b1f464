import { REPORTING_PERIOD_MS } from '../account/deletion';
import { MOMENT_LIFETIME_MS } from '../moments';
import { DAY_MS } from '../time';
import { getLegalDocument } from './getLegalDocument';
import { LEGAL_DOCUMENT_NAMES } from './legalDocument';

const OPERATOR = { operatorName: 'Example Ltd', supportEmail: 'help@example.com' };

function getText(name, locale) {
  return JSON.stringify(getLegalDocument(name, locale, OPERATOR));
}

it.each(LEGAL_DOCUMENT_NAMES)('%s has the same structure in both languages', (name) => {
  const getStructure = (locale) =>
    getLegalDocument(name, locale, OPERATOR).sections.map(({ paragraphs, bullets }) => [
      paragraphs?.length,
      bullets?.length,
    ]);

  expect(getStructure('de')).toEqual(getStructure('en'));
});

it('states the same figures on the privacy page in both languages', () => {
  const getFigures = (locale) => getText('privacy', locale).match(/\d+/g).sort();

  expect(getFigures('de')).toEqual(getFigures('en'));
});

it('states the retention periods that the server applies', () => {
  expect(getText('privacy', 'en')).toContain(`ended chat are kept for ${REPORTING_PERIOD_MS / DAY_MS} days`);
  expect(getText('privacy', 'en')).toContain(`replies are deleted after ${MOMENT_LIFETIME_MS / DAY_MS} days`);
});

describe.each(['en', 'de'])('in %s', (locale) => {
  it.each(['terms', 'privacy', 'childSafety', 'support'])('%s names the operator and the contact', (name) => {
    expect(getText(name, locale)).toContain(OPERATOR.operatorName);
    expect(getText(name, locale)).toContain(OPERATOR.supportEmail);
  });
});
