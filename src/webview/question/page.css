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

/* Short options below a widget share a row, while the text size leaves room for two. */
.has-short-options .options {
  grid-template-columns: repeat(auto-fit, minmax(max(8.25rem, 40%), 1fr));
}
.has-short-options .option {
  gap: 6px;
  padding-inline: 8px;
}
