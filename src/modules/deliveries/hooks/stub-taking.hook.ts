import { groupByShipper } from '@haulnote/contract/proof/note-files.rule';
import { pickErrorOf } from '../../../core/device-error.rule';
import type { PickedFile } from '../../../core/device.interface';
import { useWorkspace } from '../../../shared/app.context';
import { useAttaching } from '../../../shared/forms/attaching.hook';
import { useCamera } from '../../../shared/hooks/camera.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';
import type { LocalFile } from '../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../store/store.hook';
import { selectProfile } from '../../catalog';
import { hasStub, stubsOfInvoices } from '../draft/draft-results.rule';
import type { InvoiceLabel, NoteDraft } from '../draft/note-draft.interface';

/** The awaited invoice is part of the draft, so a photo that comes back after a kill still finds it. */
type StubValues = Pick<NoteDraft, 'stubs' | 'awaitedStubId'>;

export interface StubTakingOptions extends StubValues {
  draftId: string;
  invoices: readonly InvoiceLabel[];
  onChange(changes: Partial<StubValues>): void;
  keepDraft(): Promise<void>;
}

export interface StubTaking {
  photos: { file: LocalFile; numbers: string[] }[];
  missingCount: number;
  /** The invoice that the driver is being asked for, and its place among them all. */
  awaited: InvoiceLabel | undefined;
  place: number;
  hasOtherShippers: boolean;
  /** These two count only the awaited invoice's shipper. */
  hasMore: boolean;
  lastPhoto: LocalFile | undefined;
  isBusy: boolean;
  isCameraDenied: boolean;
  start(): void;
  stop(): void;
  skip(): void;
  takePhoto(): Promise<void>;
  choosePhoto(): Promise<void>;
  reuseLastPhoto(): void;
  reuseLastPhotoForRest(): void;
  remove(file: LocalFile): void;
}

/**
 * Goes through the invoices that have no stub yet, shipper by shipper. A photo is never shared between
 * two shippers, since neither's proof could then show it.
 */
export const useStubTaking = ({
  draftId,
  invoices,
  stubs,
  awaitedStubId,
  onChange,
  keepDraft,
}: StubTakingOptions): StubTaking => {
  const common = useText(commonText);
  const { device, media } = useWorkspace();
  const { isAttaching, attach } = useAttaching(keepDraft);
  const hasSeveralShippers = useAppSelector(
    state => selectProfile(state)?.hasSeveralShippers === true,
  );
  const idsByShipper = groupByShipper(invoices, hasSeveralShippers).map(ofShipper =>
    ofShipper.map(({ id }) => id),
  );
  const ids = idsByShipper.flat();
  const missingIds = ids.filter(id => !hasStub(stubs, id));
  const awaitedIndex = missingIds.findIndex(id => id === awaitedStubId);
  const queue = missingIds.slice(Math.max(0, awaitedIndex));
  const shipperIds = idsByShipper.find(each => each.some(id => id === queue[0])) ?? [];
  const leftOfShipper = queue.filter(id => shipperIds.includes(id)).length;
  const lastPhoto = stubsOfInvoices(stubs, shipperIds).pop()?.file;

  const addPhoto = (pick: () => Promise<PickedFile[]>): Promise<void> =>
    attach(async () => {
      const [picked] = await pick();
      if (!picked) return;
      const added = { file: await media.keep(picked), invoiceIds: queue.slice(0, 1) };
      onChange({ stubs: [...stubs, added], awaitedStubId: queue[1] ?? null });
    }).catch(error => showToast(common(`pick.${pickErrorOf(error)}`), 'failed'));

  const reuseLastPhotoFor = (count: number): void =>
    onChange({
      stubs: stubs.map(({ file, invoiceIds }) => ({
        file,
        invoiceIds:
          file.id === lastPhoto?.id ? [...invoiceIds, ...queue.slice(0, count)] : invoiceIds,
      })),
      awaitedStubId: queue[count] ?? null,
    });

  const camera = useCamera(`${draftId}/stubs`, addPhoto);

  return {
    photos: stubsOfInvoices(stubs, ids).map(({ file, invoiceIds }) => ({
      file,
      numbers: invoices.filter(({ id }) => invoiceIds.includes(id)).map(({ number }) => number),
    })),
    missingCount: missingIds.length,
    awaited: invoices.find(({ id }) => id === missingIds[awaitedIndex]),
    place: ids.findIndex(id => id === awaitedStubId) + 1,
    hasOtherShippers: idsByShipper.length > 1,
    hasMore: leftOfShipper > 1,
    lastPhoto,
    isBusy: isAttaching,
    isCameraDenied: camera.isDenied,
    start: () => onChange({ awaitedStubId: missingIds[0] ?? null }),
    stop: () => onChange({ awaitedStubId: null }),
    skip: () => onChange({ awaitedStubId: queue[1] ?? null }),
    takePhoto: camera.takePhoto,
    choosePhoto: () => addPhoto(() => device.pickers.choosePhotos(1)),
    reuseLastPhoto: () => reuseLastPhotoFor(1),
    reuseLastPhotoForRest: () => reuseLastPhotoFor(leftOfShipper),
    remove: ({ id }) => onChange({ stubs: stubs.filter(({ file }) => file.id !== id) }),
  };
};
