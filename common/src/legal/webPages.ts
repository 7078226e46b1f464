import * as z from 'zod';
import { LEGAL_DOCUMENT_NAMES } from './legalDocument';

const WEB_PAGES = [...LEGAL_DOCUMENT_NAMES, 'deleteAccount', 'admin'] as const;

export type WebPage = (typeof WEB_PAGES)[number];

/** Relative to the public URL. Each is one segment, so that the pages' relative links work under any prefix. */
export const WEB_PAGE_PATHS: Record<WebPage, string> = {
  terms: 'terms',
  privacy: 'privacy',
  childSafety: 'child-safety',
  safetyTips: 'safety-tips',
  support: 'support',
  deleteAccount: 'delete-account',
  admin: 'admin',
};

export function findWebPage(path: string): WebPage | undefined {
  return WEB_PAGES.find((page) => WEB_PAGE_PATHS[page] === path);
}

export const WEB_CONFIG_ELEMENT_ID = 'config';

/** What the server writes into every page. None of it is secret. */
export const webConfigSchema = z.object({
  operatorName: z.string(),
  supportEmail: z.string(),
  apiKey: z.string(),
  projectId: z.string(),
  functionsUrl: z.string(),
});

export type WebConfig = z.infer<typeof webConfigSchema>;
