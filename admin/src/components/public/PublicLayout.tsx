import {
  getLegalDocument,
  LEGAL_DOCUMENT_NAMES,
  localeSchema,
  WEB_PAGE_PATHS,
  type Operator,
  type WebPage,
} from '@nearlight/common';
import { useEffect, type ReactNode } from 'react';
import { PUBLIC_TEXT } from '../../constants/publicText';
import { getPageLocale } from '../../services/locale';
import { Logo, Rings } from '../shared/Logo';

interface PublicLayoutProps {
  page?: WebPage;
  title: string;
  summary: string;
  operator: Operator;
  children?: ReactNode;
}

export function PublicLayout({ page, title, summary, operator, children }: PublicLayoutProps) {
  const locale = getPageLocale();
  const text = PUBLIC_TEXT[locale];
  const links = [
    ...LEGAL_DOCUMENT_NAMES.map((name) => ({ name, label: getLegalDocument(name, locale, operator).title })),
    { name: 'deleteAccount' as const, label: text.deletion.title },
  ];

  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);

  return (
    <div className="flex min-h-dvh flex-col">
      <title>{`${title} · Nearlight`}</title>
      <header className="hero overflow-hidden rounded-b-[32px] border-b border-border [--glow-position:75%_70%]">
        <div className="relative mx-auto max-w-3xl px-5 pb-10 pt-5 md:pb-14">
          <Rings className="-right-60 top-8 hidden w-[380px] md:block" />
          <div className="relative flex items-center justify-between">
            <Logo />
            {localeSchema.options
              .filter((option) => option !== locale)
              .map((option) => (
                <a
                  key={option}
                  href={`?lang=${option}`}
                  lang={option}
                  className="flex min-h-11 items-center rounded-full bg-onHero/10 px-4 text-sm font-semibold hover:bg-onHero/20"
                >
                  {PUBLIC_TEXT[option].languageName}
                </a>
              ))}
          </div>
          <h1 className="relative mt-10 hyphens-auto font-serif text-3xl font-normal md:mt-14 md:text-5xl">{title}</h1>
          <p className="relative mt-3 max-w-lg text-pretty text-base leading-relaxed text-onHeroMuted">{summary}</p>
        </div>
      </header>

      <div className="mx-auto flex w-full max-w-3xl flex-1 flex-col gap-6 px-5 py-6">
        <nav aria-label={text.pages} className="order-last flex flex-wrap gap-2 md:order-first">
          {links.map(({ name, label }) => (
            <a
              key={name}
              href={`${WEB_PAGE_PATHS[name]}?lang=${locale}`}
              aria-current={name === page ? 'page' : undefined}
              className="flex min-h-11 items-center rounded-full border border-border bg-surface px-4 text-sm font-semibold hover:bg-surfaceMuted aria-[current=page]:border-primary aria-[current=page]:bg-primaryContainer aria-[current=page]:text-onPrimaryContainer"
            >
              {label}
            </a>
          ))}
        </nav>
        <main>{children}</main>
      </div>

      <footer className="mx-auto w-full max-w-3xl px-5 pb-10 text-sm text-textMuted">
        <p className="border-t border-border pt-6 font-serif text-lg font-normal text-text">{text.tagline}</p>
        <p className="mt-1">
          {operator.operatorName} ·{' '}
          <a href={`mailto:${operator.supportEmail}`} className="font-semibold text-primary underline">
            {operator.supportEmail}
          </a>
        </p>
      </footer>
    </div>
  );
}
