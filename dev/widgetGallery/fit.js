// Runs in the gallery's page. Shrinks each text as the phones do, and reports what would not fit.

function lineCount(text) {
  const range = document.createRange();
  range.selectNodeContents(text);
  return new Set([...range.getClientRects()].map(({ top }) => top)).size;
}

function fits(text) {
  return (
    lineCount(text) <= Number(text.dataset.lines) &&
    text.scrollWidth <= text.parentElement.clientWidth &&
    text.offsetHeight <= text.parentElement.clientHeight + 1
  );
}

function shrink(text) {
  let size = parseFloat(getComputedStyle(text).fontSize);
  while (size > 1 && !fits(text)) text.style.fontSize = `${--size}px`;
  return { text: text.textContent, size };
}

window.fitted = document.fonts.ready.then(() =>
  [...document.querySelectorAll('[data-widget]')].map((widget) => {
    const texts = [...widget.querySelectorAll('[data-lines]')];
    const sizes = texts.map(shrink);
    const lowest = Math.max(...texts.map((text) => text.getBoundingClientRect().bottom));
    const margin = widget.getBoundingClientRect().bottom - lowest;
    return { name: widget.dataset.widget, sizes, margin };
  }),
);
