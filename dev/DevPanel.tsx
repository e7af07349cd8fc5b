import { useEffect, useState } from 'react';

import { API_URL } from './apiUrl';

const POLL_INTERVAL_MS = 1500;

function useDevList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const loadItems = () =>
      fetch(`${API_URL}/dev/${path}`)
        .then((response) => response.json())
        .then(
          (body) => setItems(body.items),
          () => setItems([]),
        );
    void loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

export function DevPanel() {
  const logins = useDevList<{ label: string; identifier: string }>('logins');
  const outbox = useDevList<{ channel: string; recipient: string; body: string }>('outbox');
  const messages = outbox.filter(({ channel }) => channel === 'sms' || channel === 'email');
  return (
    <main className="dev-panel">
      <iframe
        title="Rifqa"
        src={window.location.href}
        allow="geolocation; camera; microphone; autoplay"
      />
      <aside>
        <h2>Test logins</h2>
        {logins.map(({ label, identifier }) => (
          <p key={identifier}>
            {label} <code>{identifier}</code>
          </p>
        ))}
        <h2>Latest codes and messages</h2>
        {messages.slice(0, 5).map(({ recipient, body }, index) => (
          <blockquote key={index}>
            <code>{recipient}</code>
            <div dir="auto">{body}</div>
          </blockquote>
        ))}
      </aside>
    </main>
  );
}
