import { getLegalDocument, type LegalDocumentName, type Operator } from '@nearlight/common';
import { PublicLayout } from '../../components/public/PublicLayout';
import { TextSection } from '../../components/public/TextSection';
import { getPageLocale } from '../../services/locale';

export function LegalScreen({ name, operator }: { name: LegalDocumentName; operator: Operator }) {
  const { title, summary, sections } = getLegalDocument(name, getPageLocale(), operator);
  return (
    <PublicLayout page={name} title={title} summary={summary} operator={operator}>
      <article className="card flex flex-col gap-8 p-5 md:p-10">
        {sections.map((section) => (
          <TextSection key={section.heading} {...section} />
        ))}
      </article>
    </PublicLayout>
  );
}
