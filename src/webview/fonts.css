@import 'katex/dist/katex.css';
@import '@fontsource/plus-jakarta-sans/latin-500.css';
@import '@fontsource/plus-jakarta-sans/latin-700.css';
