export function Logo() {
  return (
    <span className="flex items-center gap-2.5 font-serif text-[21px] font-normal">
      <svg aria-hidden viewBox="0 0 32 32" className="size-8 shrink-0 fill-none stroke-onHero" strokeWidth={1.5}>
        <circle cx={16} cy={16} r={4} />
        <circle cx={16} cy={16} r={9.5} opacity={0.6} />
        <circle cx={16} cy={16} r={15} opacity={0.26} />
        <circle cx={22.7} cy={9.3} r={3} className="fill-heroPremium stroke-none" />
      </svg>
      Nearlight
    </span>
  );
}

/** The radar's rings, as the backdrop of a hero surface. */
export function Rings({ className }: { className: string }) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 200 200"
      className={`pointer-events-none absolute fill-none stroke-onHero/15 ${className}`}
      strokeWidth={0.35}
    >
      {[24, 49, 74, 99].map((radius) => (
        <circle key={radius} cx={100} cy={100} r={radius} />
      ))}
      <g className="stroke-none">
        <path d="M100 100V1a99 99 0 0 1 63.6 23.2z" className="fill-heroAccent/10" />
        <circle cx={100} cy={100} r={7} className="fill-heroAccent/25" />
        <circle cx={100} cy={100} r={3} className="fill-onHero" />
        <circle cx={137} cy={68} r={8} className="fill-heroPremium/20" />
        <circle cx={137} cy={68} r={3.5} className="fill-heroPremium" />
      </g>
    </svg>
  );
}
