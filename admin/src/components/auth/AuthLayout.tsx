import type { ReactNode } from 'react';
import { Logo, Rings } from '../shared/Logo';

export function AuthLayout({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <div className="flex min-h-dvh flex-col lg:flex-row">
      <title>{`${title} · Nearlight moderation`}</title>
      <header className="hero relative flex flex-col justify-between gap-12 overflow-hidden p-6 lg:w-1/2 lg:p-12">
        <Rings className="-right-12 -top-16 w-72 lg:left-1/2 lg:top-[40%] lg:w-[min(520px,56vh)] lg:-translate-x-1/2 lg:-translate-y-1/2" />
        <Logo />
        <div className="relative">
          <p className="text-[13px] font-bold uppercase tracking-[0.12em] text-heroAccent">Moderation</p>
          <p className="mt-2 font-serif text-3xl font-normal lg:text-5xl lg:leading-tight">Keep it kind nearby.</p>
        </div>
      </header>
      <main className="mx-auto flex w-full max-w-md flex-col gap-6 p-6 lg:my-auto">
        <div>
          <h1 className="font-serif text-3xl font-normal">{title}</h1>
          <p className="mt-2 text-textMuted">{message}</p>
        </div>
        {children}
      </main>
    </div>
  );
}
