@import '@fontsource/montserrat/500.css';
@import '@fontsource/montserrat/600.css';
@import '@fontsource/montserrat/700.css';
@import '@fontsource/young-serif/400.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-[15px] font-medium text-text antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .hero {
    @apply text-onHero;
    background:
      radial-gradient(circle 520px at var(--glow-position, 50% 40%), rgb(var(--heroglow)), transparent),
      linear-gradient(rgb(var(--herotop)), rgb(var(--hero)));
  }

  .hero :focus-visible {
    @apply outline-heroAccent;
  }

  .card {
    @apply rounded-card bg-surface shadow-card;
  }

  /* Users' text keeps its line breaks, wraps anywhere, and cannot reorder or draw over its surroundings. */
  .user-text {
    @apply overflow-hidden whitespace-pre-wrap;
    overflow-wrap: anywhere;
    unicode-bidi: plaintext;
  }
}
