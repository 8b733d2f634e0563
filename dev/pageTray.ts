// Stands in for the system's notifications in the browser preview: it draws them over the page.
import type { Notice, Tray } from '../background/tray';
import { localeFor } from '../i18n';
import { type AlertKind, settings } from '../storage/settings';

type Held = Notice & { at?: number };

/** Like the system's, its contents outlast the app. */
const KEY = 'preview.tray';

const STYLE = `
  #tray { position: fixed; right: 0; bottom: 60px; width: min(100%, 400px); max-height: 40%; overflow: auto }
  #tray article { display: flex; align-items: start; margin: 8px; border: 2px solid #000; background: #fff }
  #tray button { all: unset; padding: 12px 16px; font: 15px/1.35 system-ui; color: #000; cursor: pointer }
  #tray button:first-child { flex: 1; white-space: pre-line; overflow-wrap: anywhere }
  #tray button:focus-visible { outline: 2px solid #000; outline-offset: -6px }`;

let onTap: ((kind: AlertKind) => void) | undefined;

const held = (): Held[] => JSON.parse(localStorage[KEY] ?? '[]') as Held[];
const without = (id: string): Held[] => held().filter((notice) => notice.id !== id);
const isShown = ({ at }: Held): boolean => at === undefined;

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElement {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

function card({ id, kind, title, body }: Held): HTMLElement {
  const dismiss = (): void => hold(without(id));
  function open(): void {
    dismiss();
    onTap?.(kind);
  }
  const { t } = localeFor(settings.get());
  return element(
    'article',
    { ariaLabel: title },
    element('button', { onclick: open }, element('b', {}, title), `\n${body}`),
    element('button', { onclick: dismiss, ariaLabel: t('common.dismiss') }, '×'),
  );
}

function draw(): void {
  document.getElementById('tray')?.replaceChildren(...held().filter(isShown).reverse().map(card));
}

function hold(notices: Held[]): void {
  localStorage[KEY] = JSON.stringify(notices);
  draw();
}

function showWhatIsDue(): void {
  for (const { at, ...notice } of held()) {
    if (at !== undefined && at <= Date.now()) hold([...without(notice.id), notice]);
  }
}

export const tray: Tray = {
  allows: async () => true,
  ask: async () => undefined,
  post: async (notice, at) => hold([...without(notice.id), { ...notice, at }]),
  cancel: async (id) => hold(held().filter((notice) => notice.id !== id || isShown(notice))),
  bookedIds: async () => held().flatMap((notice) => (isShown(notice) ? [] : notice.id)),
  shown: async () => held().filter(isShown),

  listen(listener) {
    onTap = listener;
    const list = element('div', { id: 'tray', role: 'log' });
    const frame = element('div', {}, element('style', {}, STYLE), list);
    document.body.append(frame);
    draw();
    showWhatIsDue();
    const timer = setInterval(showWhatIsDue, 1000);
    return () => {
      clearInterval(timer);
      frame.remove();
    };
  },
};
