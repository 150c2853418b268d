import { useEffect, useState, type ReactNode } from 'react';
import type { SentSms } from '../../sms-gateway';

const POLL_MS = 1500;

/** What the server handed to the local gateway. Where none runs, the first failed fetch ends the polling. */
const useSentMessages = (): SentSms[] => {
  const [sent, setSent] = useState<SentSms[]>([]);
  useEffect(() => {
    const poll = (): unknown =>
      fetch('/sms/')
        .then(response => response.json())
        .then(setSent, () => undefined);
    const timer = setTimeout(poll, POLL_MS);
    return () => clearTimeout(timer);
  }, [sent]);
  return sent;
};

const Sms = ({ to, text }: SentSms): ReactNode => {
  const [words, link] = text.split(/(https?:\/\/\S+)$/);
  return (
    <p>
      <b>{to}</b>
      <br />
      {words}
      <a href={link} target="_blank" rel="noreferrer">
        {link}
      </a>
    </p>
  );
};

export const SentMessages = (): ReactNode => {
  const sent = useSentMessages();
  return (
    <section>
      <h2>Messages to receivers</h2>
      {sent.length === 0 && <p>Request acceptance on a delivery note, and its SMS appears here.</p>}
      {sent.map(sms => <Sms key={sms.text} {...sms} />).reverse()}
    </section>
  );
};
