import type { ReactNode } from 'react';

export function PageTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <header>
      <title>{`${title} · Nearlight moderation`}</title>
      <h1 className="font-serif text-3xl font-normal">{title}</h1>
      <p className="mt-1 text-sm text-textMuted">{subtitle}</p>
    </header>
  );
}

export function ScrollPage({ children }: { children: ReactNode }) {
  return (
    <div tabIndex={0} className="relative h-full overflow-y-auto focus-visible:outline-offset-[-2px]">
      <div className="mx-auto flex min-h-full max-w-4xl flex-col gap-5 p-5 lg:p-8">{children}</div>
    </div>
  );
}

export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <section className="card flex flex-col gap-4 p-5">
      <div className="flex flex-wrap items-baseline justify-between gap-x-4 gap-y-1">
        <h3 className="text-xs font-bold uppercase tracking-wider text-secondary">{title}</h3>
        {note && <p className="text-[13px] text-textMuted">{note}</p>}
      </div>
      {children}
    </section>
  );
}
