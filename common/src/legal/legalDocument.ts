export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'childSafety', 'safetyTips', 'support'] as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** Who runs this deployment. Comes from configuration. */
export interface Operator {
  operatorName: string;
  supportEmail: string;
}

/** Plain text. Paragraphs come before bullets. */
export interface LegalSection {
  heading: string;
  paragraphs?: string[];
  bullets?: string[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}
