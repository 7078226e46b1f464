import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCloudOffline } from 'react-icons/io5';
import { Button } from './Button';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-2 px-5 py-10 text-center">
      <div aria-hidden className="relative mb-4 rounded-full border border-border p-5">
        <div className="rounded-full border border-border bg-surfaceMuted/50 p-5">
          <div className="rounded-full bg-primaryContainer p-6 text-primary">
            <Icon size={36} />
          </div>
        </div>
        <span className="absolute right-5 top-4 size-3 rounded-full bg-secondary" />
      </div>
      <h2 className="font-serif text-2xl font-normal">{title}</h2>
      <p className="mb-2 text-textMuted">{message}</p>
      {children}
    </div>
  );
}

export function ErrorState({ onRetry = () => location.reload() }: { onRetry?: () => void }) {
  return (
    <EmptyState icon={IoCloudOffline} title="This didn’t load" message="Check your connection, then try again.">
      <Button label="Try again" onClick={onRetry} />
    </EmptyState>
  );
}

export function SkeletonList({ count = 4 }: { count?: number }) {
  return (
    <div role="status" aria-label="Loading" className="flex flex-col gap-3 motion-safe:animate-pulse">
      {Array.from({ length: count }, (_, index) => (
        <div key={index} className="card flex gap-3 p-4">
          <div className="size-11 rounded-full bg-surfaceMuted" />
          <div className="flex flex-1 flex-col gap-2.5 py-1">
            <div className="h-3.5 w-1/3 rounded-full bg-surfaceMuted" />
            <div className="h-3 w-5/6 rounded-full bg-surfaceMuted" />
            <div className="h-3 w-1/2 rounded-full bg-surfaceMuted" />
          </div>
        </div>
      ))}
    </div>
  );
}
