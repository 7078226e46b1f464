import type { Operator } from '@nearlight/common';
import { PublicLayout } from '../../components/public/PublicLayout';
import { PUBLIC_TEXT } from '../../constants/publicText';
import { getPageLocale } from '../../services/locale';

export function NotFoundScreen({ operator }: { operator: Operator }) {
  return <PublicLayout {...PUBLIC_TEXT[getPageLocale()].notFound} operator={operator} />;
}
