import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../../shared/components/media-image.component';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { Field, type FieldProps } from '../../../shared/forms/field.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { stopText } from '../../trips';
import type { InvoiceLabel } from '../draft/note-draft.interface';
import { useStubTaking, type StubTaking, type StubTakingOptions } from '../hooks/stub-taking.hook';
import { stubsText } from '../stubs.locales';

/** Names the stub that is wanted, since the system's camera cannot, and moves on after each photo. */
const StubSheet = ({
  invoice,
  taking,
  total,
}: {
  invoice: InvoiceLabel;
  taking: StubTaking;
  total: number;
}): ReactNode => {
  const t = useText(stubsText);
  const common = useText(commonText);
  const { lastPhoto, isBusy, hasOtherShippers } = taking;
  return (
    <Sheet title={t('stubOf', { number: invoice.number })} onClose={taking.stop}>
      <Text>{t('step', { place: taking.place, total })}</Text>
      {hasOtherShippers && (
        <View>
          {Boolean(invoice.shipper?.name) && <Text variant="title">{invoice.shipper?.name}</Text>}
          <Text>{t('oneShipper')}</Text>
        </View>
      )}
      {taking.isCameraDenied ? (
        <Text>{common('cameraDenied')}</Text>
      ) : (
        <Button
          icon="camera-outline"
          label={common('takePhoto')}
          busy={isBusy}
          onPress={taking.takePhoto}
        />
      )}
      <View style={layout.row}>
        <Button
          variant="outline"
          icon="images-outline"
          label={common('fromGallery')}
          disabled={isBusy}
          style={layout.fill}
          onPress={taking.choosePhoto}
        />
        <Button
          variant="outline"
          icon="play-skip-forward-outline"
          label={t('skip')}
          disabled={isBusy}
          style={layout.fill}
          onPress={taking.skip}
        />
      </View>
      {lastPhoto && (
        <Card style={layout.row}>
          <MediaImage source={lastPhoto} label={t('lastPhoto')} style={styles.lastPhoto} />
          <View style={[layout.fill, layout.stack]}>
            <Button
              variant="outline"
              label={t('inLastPhoto')}
              disabled={isBusy}
              onPress={taking.reuseLastPhoto}
            />
            {taking.hasMore && (
              <Button
                variant="outline"
                label={t(hasOtherShippers ? 'shipperInLastPhoto' : 'allInLastPhoto')}
                disabled={isBusy}
                onPress={taking.reuseLastPhotoForRest}
              />
            )}
          </View>
        </Card>
      )}
    </Sheet>
  );
};

export const StubsField = ({
  label,
  hint,
  problem,
  ...options
}: StubTakingOptions & Pick<FieldProps, 'label' | 'hint' | 'problem'>): ReactNode => {
  const t = useText(stubsText);
  const stop = useText(stopText);
  const taking = useStubTaking(options);
  const { missingCount, awaited } = taking;
  const total = options.invoices.length;
  const progress = total === 1 ? t('stub') : t('stubs', { taken: total - missingCount, total });
  const needsNoSheet = missingCount === 1 && total === 1 && !taking.isCameraDenied;

  return (
    <Field label={label ?? progress} hint={hint} problem={problem} problemText={stubsText}>
      {taking.photos.map(({ file, numbers }) => (
        <View key={file.id} style={layout.row}>
          <PhotoGrid
            photos={[file]}
            label={t('stubOf', { number: numbers.join(', ') })}
            onRemove={() => taking.remove(file)}
          />
          <Text variant="title" style={layout.fill}>
            {stop('invoices', { count: numbers.length, numbers: numbers.join(', ') })}
          </Text>
        </View>
      ))}
      {missingCount > 0 && (
        <View style={layout.row}>
          <Button
            variant="outline"
            icon="receipt-outline"
            label={t('start', { count: missingCount })}
            disabled={taking.isBusy}
            style={layout.fill}
            onPress={needsNoSheet ? taking.takePhoto : taking.start}
          />
          {needsNoSheet && (
            <IconButton
              icon="images-outline"
              label={t('fromGallery')}
              colour={palette.link}
              disabled={taking.isBusy}
              onPress={taking.choosePhoto}
            />
          )}
        </View>
      )}
      {awaited && <StubSheet invoice={awaited} taking={taking} total={total} />}
    </Field>
  );
};

const styles = StyleSheet.create({
  lastPhoto: { width: 76, alignSelf: 'stretch', minHeight: 76, borderRadius: radius.group },
});
