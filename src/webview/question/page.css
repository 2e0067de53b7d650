@import '../fonts.css';
@import '../../../domain/questions/rendering/question.css';

html {
  -webkit-text-size-adjust: 100%;
  scrollbar-width: thin;
  user-select: none;
}
body {
  margin: 0;
}
main {
  display: flex;
  flex-direction: column;
  gap: 14px;
  box-sizing: border-box;
  container-type: inline-size;
}
/* An explanation sits closer to its solution than the other parts do to each other. */
.part-explanation {
  margin-bottom: -14px;
}
main > :empty {
  display: none;
}

/* A shade marks each edge that hides content. A patch of --surface scrolls with the content, and
   covers the shade once that edge is reached. */
.prose,
.formula-display,
.option-text {
  background:
    linear-gradient(var(--surface) 0 0) left / 14px 100% no-repeat local,
    linear-gradient(var(--surface) 0 0) right / 14px 100% no-repeat local,
    radial-gradient(farthest-side at left, var(--textMuted), transparent) left / 10px 100% no-repeat,
    radial-gradient(farthest-side at right, var(--textMuted), transparent) right / 10px 100%
      no-repeat;
}
.explanation {
  --surface: var(--cardBackground);
}

/* Options sit within reach of the thumb until they are answered. */
.fills-screen {
  min-height: 100vh;
  padding-bottom: 16px;
}
.fills-screen .part-options {
  margin-top: auto;
}
.fills-screen .part-options:has(.option.correct) {
  margin-top: 0;
}

/* This label sticks to the bottom edge until the last option, which covers it, is in view. */
.fills-screen:has(.option:enabled)::after {
  content: 'More options below';
  position: sticky;
  bottom: 2px;
  margin: -54px 12px 16px auto;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--primaryTint);
  color: var(--primaryText);
  font:
    700 min(0.75rem, 17px) / 24px 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  pointer-events: none;
}
.option:last-child {
  position: relative;
  z-index: 1;
}

/* The mark replaces the letter, so that marking an option never narrows its text. */
.option:is(.selected, .correct, .wrong) .option-letter {
  display: none;
}
.option .option-mark {
  order: -1;
  width: 1.75rem;
  height: 1.625rem;
}

/* Short options below a widget share a row, while the text size leaves room for two. */
.has-short-options .options {
  grid-template-columns: repeat(auto-fit, minmax(max(8.25rem, 40%), 1fr));
}
.has-short-options .option {
  gap: 6px;
  padding-inline: 8px;
}

/* With large text, the letter or mark moves onto the border, and formulas wrap at their operators. */
@container (max-width: 13rem) {
  .stem,
  .solution {
    padding-inline: 12px;
  }
  :is(.formula, .formula-short) {
    display: inline-block;
    white-space: normal;
  }
  .options {
    gap: 0.625rem;
    padding-top: 0.5rem;
  }
  .option {
    position: relative;
    padding: 0.25rem 10px 0;
  }
  .option::before,
  .option :is(.option-letter, .option-mark) {
    position: absolute;
    top: -0.5rem;
    left: 10px;
    width: 1rem;
    height: 1rem;
    font-size: 0.6875rem;
    line-height: 1rem;
  }
  /* Hides the border behind a mark, whose tick or cross is transparent. */
  .option::before {
    content: '';
    border-radius: 50%;
    background: var(--surface);
  }
  .option .option-letter {
    background: var(--progressTrack);
  }
}
