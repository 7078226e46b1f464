import { findWebPage, type Operator } from '@nearlight/common';
import { lazy, StrictMode, Suspense, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import * as z from 'zod';
import { ErrorBoundary } from './components/shared/ErrorBoundary';
import './global.css';
import { LegalScreen } from './screens/public/LegalScreen';
import { NotFoundScreen } from './screens/public/NotFoundScreen';
import { setServices, type Services } from './services/services';

interface WebAppOptions {
  operator: Operator;
  /** Called only for a page that signs in, so that the legal pages load no Firebase code. */
  createServices: () => Promise<Services>;
}

const ModeratorApp = lazy(async () => ({ default: (await import('./ModeratorApp')).ModeratorApp }));
const DeletionScreen = lazy(async () => ({
  default: (await import('./screens/public/DeletionScreen')).DeletionScreen,
}));

function createPage({ operator, createServices }: WebAppOptions): ReactNode {
  const page = findWebPage(location.pathname.split('/').at(-1) ?? '');
  if (page === undefined) return <NotFoundScreen operator={operator} />;
  if (page !== 'admin' && page !== 'deleteAccount') return <LegalScreen name={page} operator={operator} />;

  return createServices().then((services) => {
    setServices(services);
    return page === 'admin' ? <ModeratorApp /> : <DeletionScreen operator={operator} />;
  });
}

/** Renders the page that the URL names. */
export function startWebApp(options: WebAppOptions): void {
  // The Content-Security-Policy forbids the code generation that zod would otherwise try.
  z.config({ jitless: true });
  const container = document.getElementById('root');
  if (container === null) throw new Error('The page has no element with id=root.');
  createRoot(container).render(
    <StrictMode>
      <ErrorBoundary>
        <Suspense>{createPage(options)}</Suspense>
      </ErrorBoundary>
    </StrictMode>,
  );
}
