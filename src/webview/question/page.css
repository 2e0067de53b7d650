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
}
main > :empty {
  display: none;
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
  margin: calc(-30px - 1.5rem) auto 16px;
  padding: 0 12px;
  border-radius: 0.75rem;
  background: var(--primaryTint);
  color: var(--primaryText);
  font:
    700 0.75rem/1.5rem 'Plus Jakarta Sans',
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
