/**
 * Loads the content of a `<details>` when it opens, from the element with the same id on the page
 * that `link` leads to. If that fails, `link` stays as the way to reach it.
 */
export function loadContentOnOpen(link) {
  const details = link.closest('details');
  const linkText = link.textContent;

  async function loadContent() {
    link.textContent = 'Loading…';
    try {
      const response = await fetch(link.href);
      const page = new DOMParser().parseFromString(await response.text(), 'text/html');
      const [, ...content] = page.getElementById(details.id).children;
      link.replaceWith(...content);
    } catch {
      link.textContent = linkText;
    }
  }

  details.addEventListener('toggle', loadContent, { once: true });
}
