import { statusTones } from '@haulnote/presentation/look/state-tones';
import { isLocated } from '@haulnote/contract/core/place.util';
import { acceptanceStageOf } from '@haulnote/contract/deliveries/note.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { band, facts, paragraph, row, type Fact, type Paper } from './paper.util';
import { printPictures, type NamedFile } from './pictures.document';
import type { Proof } from './proof.query';

export const joined = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const factsOf = (note: Note, { t, term, format, names }: Proof): Fact[] => {
  const origin = names.get(note.id);
  const stage = acceptanceStageOf(note, Date.now());
  const distance = note.distanceMetres === null ? t('noPin') : format.distance(note.distanceMetres);
  return [
    [t('recorded'), format.timestamp(note.createdAt)],
    [t('received'), note.receivedAt && format.timestamp(note.receivedAt)],
    [t('distance'), isLocated(note) ? distance : t('noLocation')],
    [t('driver'), origin?.driver],
    [joined(t('trip'), t('vehicle')), joined(origin?.trip, origin?.plate)],
    [t('place'), isLocated(note) ? `${note.lat.toFixed(5)}, ${note.lng.toFixed(5)}` : null],
    [t('receiver'), joined(note.receiverName, note.receiverDoc)],
    [t('occurrence'), joined(note.occurrenceCode, note.occurrenceLabel)],
    [
      t('acceptance'),
      stage &&
        joined(
          term(`acceptance.${stage}`),
          note.acceptedAt && format.timestamp(note.acceptedAt),
          note.acceptancePhone,
        ),
    ],
  ];
};

export const printNote = async (paper: Paper, proof: Proof, note: Note): Promise<void> => {
  const { t, term } = proof;
  band(
    paper,
    note.flag ? 'neutral' : statusTones[note.outcome],
    joined(term(`status.${note.outcome}`), note.flag && term(`flag.${note.flag}`)),
  );
  facts(paper, factsOf(note, proof));
  if (note.missedEdit) paragraph(paper, 'strong', t('missedEdit'));
  if (note.text) {
    paragraph(paper, 'small', t('text'));
    paragraph(paper, 'body', note.text);
  }

  const pictures: NamedFile[] = [
    ...(note.signatureKey ? [{ label: t('signature'), storageKey: note.signatureKey }] : []),
    ...note.attachments
      .filter(({ kind }) => kind === 'photo')
      .map(({ storageKey }, index) => ({ label: t('photo', { number: index + 1 }), storageKey })),
  ];
  const documents = note.attachments
    .filter(({ kind }) => kind === 'file')
    .map(({ name, storageKey }) => ({ label: name ?? t('file'), storageKey }));
  await printPictures(paper, proof, pictures);
  for (const { label, storageKey } of [...pictures, ...documents]) {
    row(
      paper,
      [
        { text: label, share: 0.28, style: 'small' },
        { text: `SHA-256 ${proof.files.get(storageKey)?.sha256}`, share: 0.72, style: 'small' },
      ],
      0.5,
    );
  }
};
