import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useList } from '../hooks';
import { Rows } from './Rows';

export type News = { text: string; saved: boolean };
export type Announce = (news: News) => void;

type Props<T> = {
  path: string;
  label: string;
  empty: string;
  summarise: (item: T) => { id: string; title: string; meta: string };
  children: (item: T, announce: Announce) => ReactNode;
};

/**
 * A list beside the chosen case. When that case leaves the list, the next one down opens, however many
 * colleagues have taken from above it. After the last comes the first.
 */
export function Workbench<T>({ path, label, empty, summarise, children }: Props<T>) {
  const list = useList<T>(path);
  const [chosen, setChosen] = useState<{ id: string; above: string[] }>();
  const [news, setNews] = useState<News>();
  const ids = list.items.map((item) => summarise(item).id);
  const shownId =
    ids.find((id) => id === chosen?.id) ?? ids.find((id) => !chosen?.above.includes(id)) ?? ids[0];
  const shown = list.items.find((_, index) => ids[index] === shownId);

  // The keyboard follows the work, so that nobody tabs through the whole list to reach a case.
  const sheet = useRef<HTMLElement>(null);
  useEffect(() => {
    if (chosen || news) sheet.current?.focus({ preventScroll: true });
  }, [chosen, news, shownId]);

  return (
    <div className={shown ? 'workbench' : undefined}>
      <div>
        <p className={news?.saved === false ? 'news unsaved' : 'news'} role="status">
          {news?.text}
        </p>
        <Rows list={list} label={label} empty={empty}>
          {(item) => {
            const { id, title, meta } = summarise(item);
            return (
              <li key={id}>
                <button
                  className="card"
                  aria-current={id === shownId}
                  onClick={() => setChosen({ id, above: ids.slice(0, ids.indexOf(id)) })}
                >
                  <strong>{title}</strong>
                  <small>{meta}</small>
                </button>
              </li>
            );
          }}
        </Rows>
      </div>
      {shown && (
        <section key={shownId} ref={sheet} tabIndex={-1} className="stack" aria-label="Case">
          {children(shown, setNews)}
        </section>
      )}
    </div>
  );
}
