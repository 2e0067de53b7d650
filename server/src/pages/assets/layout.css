/* The page frame and text. Colours are the custom properties in palette.css. */
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding: 24px 0 96px;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
}
h1,
h2:not(.caption),
.heading,
.brand,
.button,
.tile-count {
  font-family: Lexend, system-ui, sans-serif;
  font-weight: 600;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}
h2,
.heading {
  font-size: 1.125rem;
}
strong {
  font-weight: 700;
}
a {
  color: var(--primaryText);
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}
.muted,
.hint {
  color: var(--textMuted);
}
.hint {
  font-size: 0.875rem;
}
.accent {
  color: var(--primary);
}
.comment {
  white-space: pre-wrap;
}
.skip-link {
  position: absolute;
  top: -48px;
  left: 8px;
  padding: 8px;
  background: var(--cardBackground);
}
.skip-link:focus {
  top: 8px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 28px;
  padding: 12px max(16px, 50vw - 590px);
  border-bottom: 2px solid var(--border);
  background: var(--cardBackground);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
}
.site-header nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.site-header nav a {
  padding: 10px 14px;
  border-radius: 14px;
  color: var(--textMuted);
  font-weight: 700;
  text-decoration: none;
}
.site-header nav a:hover {
  background: var(--panelBackground);
}
.site-header nav a[aria-current='page'] {
  background: var(--primaryTint);
  color: var(--primaryText);
}
.account {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-left: auto;
}
.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px 24px;
  padding: 0 16px 40px;
}

main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
main {
  gap: 20px;
  max-width: 1212px;
  margin: 0 auto;
  padding: 28px 16px 48px;
}
main.narrow {
  max-width: 600px;
  padding-top: 48px;
}
main.narrow ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
.row,
.page-heading,
.action-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 16px;
}
:is(.row, .page-heading, .site-footer) > a:not(.button) {
  /* The padding makes a target of 44 pixels, and the margin takes up the gap between lines. */
  margin-block: -5px;
  padding-block: 10px;
}
.page-heading {
  justify-content: space-between;
}
.page-heading > * {
  min-width: 0;
}
.centered {
  justify-content: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 500px), 1fr));
  align-items: start;
  gap: 20px;
}
.card {
  padding: 20px;
  border: 2px solid var(--border);
  border-bottom-width: 5px;
  border-radius: 20px;
  background: var(--cardBackground);
}
.card.highlighted {
  border-color: var(--primary);
}
.scroll {
  overflow-x: auto;
}
.plain {
  padding: 0;
  list-style: none;
}
.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 1;
  padding: 12px 0;
  border-top: 2px solid var(--border);
  background: var(--background);
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  align-items: start;
  gap: 24px;
}
.preview {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
.preview [data-preview] {
  padding: 2px 16px;
  border: 2px solid var(--border);
  border-radius: 28px;
  background: var(--background);
}
.preview .phone {
  margin: 16px 0;
}

@media (max-width: 960px) {
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
  .preview {
    position: static;
    max-width: 390px;
    max-height: none;
  }
  .site-header nav {
    order: 1;
    width: 100%;
  }
}
@media (max-width: 480px) {
  .account .muted {
    display: none;
  }
  .site-header nav a {
    padding: 10px 8px;
    font-size: 0.875rem;
  }
  .card {
    padding: 14px;
  }
  .action-bar {
    position: static;
  }
}
