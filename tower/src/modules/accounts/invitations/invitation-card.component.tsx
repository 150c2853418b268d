import type { Invitation } from '@haulnote/contract/invitations/invitation.route';
import { createFormat, LOCALES } from '@haulnote/presentation/text/format';
import { translator } from '@haulnote/presentation/text/translate';
import { QRCodeSVG } from 'qrcode.react';
import { memo, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useSession } from '../../../shared/session.context';
import { cardText } from './card.locales';
import './invitation-card.css';

/** For the driver to read, so in the company's language. */
export const InvitationCard = memo(({ invitation }: { invitation: Invitation }): ReactNode => {
  const { company } = useSession();
  const t = translator(cardText, company.language);
  const { driverName, url, code, expiresAt } = invitation;
  const address = url.slice(0, -code.length).replace(/^https:\/\//, '');
  return (
    <article className="invitation-card" lang={LOCALES[company.language]}>
      <QRCodeSVG value={url} level="M" marginSize={4} title={t('qrCode')} />
      <div>
        <small>{company.name}</small>
        <h3>{driverName}</h3>
        <p>{t('steps')}</p>
        <code>
          {address}
          <b>{code}</b>
        </code>
        <small>{t('validity', { when: createFormat(company).dateTime(expiresAt) })}</small>
      </div>
    </article>
  );
});

/** Unseen on the screen. While it is mounted, the browser prints this and nothing else. */
export const PrintedCards = ({ invitations }: { invitations: Invitation[] }): ReactNode =>
  createPortal(
    <div className="printed-cards">
      {invitations.map(invitation => (
        <InvitationCard key={invitation.driverId} invitation={invitation} />
      ))}
    </div>,
    document.body,
  );
