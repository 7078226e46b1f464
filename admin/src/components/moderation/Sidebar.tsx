import type { IconType } from 'react-icons';
import {
  IoBanOutline,
  IoDocumentTextOutline,
  IoFileTrayFullOutline,
  IoLockClosedOutline,
  IoLogOutOutline,
} from 'react-icons/io5';
import { Link, useRoute } from 'wouter';
import { useQueue } from '../../hooks/useQueue';
import { signOutAndReload } from '../../services/signIn';
import { Avatar } from '../shared/Avatar';
import { Logo } from '../shared/Logo';

function NavigationLink({
  href,
  label,
  icon: Icon,
  badge,
}: {
  href: string;
  label: string;
  icon: IconType;
  badge?: string;
}) {
  const [isActive] = useRoute(href);
  return (
    <Link
      href={href}
      aria-current={isActive ? 'page' : undefined}
      className="flex min-h-11 items-center gap-1.5 whitespace-nowrap rounded-full px-2.5 sm:gap-3 sm:px-3.5 text-sm font-semibold text-onHeroMuted hover:bg-onHero/5 aria-[current=page]:bg-onHero/15 aria-[current=page]:text-onHero lg:px-4"
    >
      <Icon aria-hidden size={20} className="hidden sm:block" />
      {label}
      {badge && (
        <span className="ml-auto rounded-full bg-badge px-2 py-0.5 text-xs font-bold text-onHero">{badge}</span>
      )}
    </Link>
  );
}

export function Sidebar({ userId, name }: { userId: string; name: string }) {
  const { groups, hasMore, isOffline } = useQueue();
  const isLive = groups !== undefined && !isOffline;

  return (
    <header className="hero flex shrink-0 flex-wrap items-center justify-between gap-2 p-3 [--glow-position:-80%_100%] lg:w-60 lg:flex-col lg:flex-nowrap lg:items-stretch lg:gap-8 lg:p-4 lg:pt-8">
      <div className="px-2">
        <Logo />
        <p className="mt-2 hidden text-xs font-bold uppercase tracking-[0.12em] text-heroAccent lg:block">Moderation</p>
      </div>
      <nav
        aria-label="Moderation"
        className="order-last flex w-full gap-1 overflow-x-auto p-1 lg:order-none lg:flex-1 lg:flex-col"
      >
        <NavigationLink
          href="/"
          label="Queue"
          icon={IoFileTrayFullOutline}
          badge={groups?.length ? `${groups.length}${hasMore ? '+' : ''}` : undefined}
        />
        <NavigationLink href="/suspended" label="Suspended" icon={IoBanOutline} />
        <NavigationLink href="/holds" label="Holds" icon={IoLockClosedOutline} />
        <NavigationLink href="/audit-log" label="Audit log" icon={IoDocumentTextOutline} />
      </nav>
      <div className="flex items-center gap-2.5 rounded-button lg:bg-onHero/10 lg:py-2 lg:pl-3">
        <span className="hidden lg:block">
          <Avatar userId={userId} name={name} size={36} />
        </span>
        <div className="min-w-0 flex-1">
          <p className="max-w-24 truncate text-sm font-bold">{name}</p>
          <p role="status" className="flex items-center gap-1.5 text-xs text-onHeroMuted">
            <span className={`size-2 shrink-0 rounded-full ${isLive ? 'bg-online' : 'bg-heroPremium'}`} />
            {isLive ? 'Live' : 'Connecting'}
          </p>
        </div>
        <button
          type="button"
          aria-label="Sign out"
          title="Sign out"
          onClick={signOutAndReload}
          className="flex size-11 items-center justify-center rounded-full hover:bg-onHero/10"
        >
          <IoLogOutOutline aria-hidden size={20} />
        </button>
      </div>
    </header>
  );
}
