import { type ReactNode, useState } from 'react';

import { useList } from '../hooks';
import { Rows } from './Rows';

type Props<T> = {
  path: string;
  label: string;
  empty: string;
  summarise: (item: T) => { id: string; title: string; meta: string };
  children: (item: T, announce: (news: string) => void) => ReactNode;
};

/** A list beside the chosen case. When that case leaves the list, the one that takes its place opens. */
export function Workbench<T>({ path, label, empty, summarise, children }: Props<T>) {
  const list = useList<T>(path);
  const [chosen, setChosen] = useState({ id: '', index: 0 });
  const [news, setNews] = useState('');
  const { items } = list;
  const shown = items.find((item) => summarise(item).id === chosen.id) ?? items[chosen.index] ?? items[0];
  return (
    <>
      <p className="news" role="status">
        {news}
      </p>
      <div className={shown ? 'workbench' : undefined}>
        <Rows list={list} label={label} empty={empty}>
          {(item) => {
            const { id, title, meta } = summarise(item);
            return (
              <li key={id}>
                <button
                  className="card"
                  aria-current={item === shown}
                  onClick={() => setChosen({ id, index: items.indexOf(item) })}
                >
                  <strong>{title}</strong>
                  <small>{meta}</small>
                </button>
              </li>
            );
          }}
        </Rows>
        {shown && (
          <section key={summarise(shown).id} className="stack" aria-label="Case">
            {children(shown, setNews)}
          </section>
        )}
      </div>
    </>
  );
}
