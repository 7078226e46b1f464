import {
  getLegalDocument,
  WEB_CONFIG_ELEMENT_ID,
  type LegalDocument,
  type Locale,
  type WebConfig,
  type WebPage,
} from '@nearlight/common';
import escapeHtml from 'escape-html';

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderDocument({ title, summary, sections }: LegalDocument): string {
  const sectionElements = sections.flatMap(({ heading, paragraphs = [], bullets = [] }) => [
    renderElement('h2', heading),
    ...[...paragraphs, ...bullets].map((paragraph) => renderElement('p', paragraph)),
  ]);
  return [renderElement('h1', title), renderElement('p', summary), ...sectionElements].join('');
}

/** Adds the configuration to admin's index.html. A legal page also gets its text, for readers that run no script. */
export function renderPage(indexHtml: string, page: WebPage | undefined, locale: Locale, config: WebConfig): string {
  // An escaped "<" cannot close the script element.
  const configJson = JSON.stringify(config).replaceAll('<', '\\u003c');
  const isLegalPage = page !== undefined && page !== 'admin' && page !== 'deleteAccount';
  const elements = [
    `<script type="application/json" id="${WEB_CONFIG_ELEMENT_ID}">${configJson}</script>`,
    isLegalPage
      ? `<noscript lang="${locale}">${renderDocument(getLegalDocument(page, locale, config))}</noscript>`
      : '',
  ];
  // A function, because a replacement string gives "$" a meaning.
  return indexHtml.replace('</body>', () => `${elements.join('')}</body>`);
}
