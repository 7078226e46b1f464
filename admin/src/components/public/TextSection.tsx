import type { LegalSection } from '@nearlight/common';

export function TextSection({ heading, paragraphs = [], bullets = [] }: LegalSection) {
  return (
    <section className="flex flex-col gap-3 break-words leading-relaxed">
      <h2 className="font-serif text-[21px] font-normal">{heading}</h2>
      {paragraphs.map((paragraph) => (
        <p key={paragraph}>{paragraph}</p>
      ))}
      {bullets.length > 0 && (
        <ul className="flex list-disc flex-col gap-2 pl-5 marker:text-primary">
          {bullets.map((bullet) => (
            <li key={bullet}>{bullet}</li>
          ))}
        </ul>
      )}
    </section>
  );
}
