import { isUnknown } from '@haulnote/contract/core/unknown-value';
import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { Screen } from '../../../../shared/components/screen.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui/button.component';
import { Section } from '../../../../shared/ui/card.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { Text } from '../../../../shared/ui/text.component';
import { DraftMark } from '../../../sync-status';
import {
  NumberSheet,
  StatusPill,
  StopNotice,
  StopTaps,
  withTrip,
  useContact,
  stopText,
} from '../../../trips';
import { InvoiceCard } from '../../components/invoice-card.component';
import { LateNoteBanner, RecordAgain } from '../../components/late-note.component';
import { NoteCard } from '../../components/note-card.component';
import { StopFacts } from '../../components/stop-facts.component';
import { StopGone } from '../../components/stop-gone.component';
import { deliveriesText } from '../../deliveries.locales';
import { styles } from './delivery-detail.style';
import { useDeliveryDetailViewModel } from './delivery-detail.view-model';

const LONG_NAME_LENGTH = 40;

const DeliveryDetail = ({ trip, delivery }: { trip: Trip; delivery: Delivery }): ReactNode => {
  const t = useText(deliveriesText);
  const stop = useText(stopText);
  const contact = useContact(delivery);
  const model = useDeliveryDetailViewModel(trip, delivery);
  const { customer, invoices, notes } = delivery;
  const lateNote = lateNoteOf(delivery);
  const awaitsVisit = model.canRecord && !lateNote;

  return (
    <Screen
      title={t('stop', { sequence: delivery.sequence })}
      subtitle={trip.code}
      footer={
        model.canRecord &&
        (lateNote ? (
          <RecordAgain note={lateNote} onRecord={model.record} />
        ) : (
          <Button icon="create-outline" label={stop('record')} onPress={model.record} />
        ))
      }
    >
      <ScrollView contentContainerStyle={layout.page}>
        <View style={layout.spread}>
          <Text
            variant={customer.name.length > LONG_NAME_LENGTH ? 'heading' : 'figure'}
            style={layout.lead}
          >
            {customer.name}
          </Text>
          {(delivery.status === 'pending' || isUnknown(delivery.status)) && (
            <StatusPill status={lateNote ? 'late_note' : delivery.status} />
          )}
        </View>
        <DraftMark deliveryId={delivery.id} />
        <StopNotice delivery={delivery} />
        {lateNote && isOpen(trip) && <LateNoteBanner note={lateNote} />}
        {[...notes].reverse().map(note => (
          <NoteCard key={note.id} stop={delivery} note={note} onResend={model.resenderOf(note)} />
        ))}
        {model.canHandBack && (
          <Button
            variant="outline"
            tone="unsent"
            icon="return-up-back-outline"
            label={t('handBack')}
            onPress={model.askHandBack}
          />
        )}
        <StopFacts delivery={delivery} />
        <View style={layout.stack}>
          <Button
            variant="outline"
            icon="navigate-outline"
            label={t('openInNavigation')}
            onPress={contact.navigate}
          />
          {contact.hasPhone && (
            <View style={layout.wrap}>
              <Button
                variant="outline"
                icon="call-outline"
                label={stop('call')}
                style={styles.contact}
                onPress={contact.call}
              />
              <Button
                variant="outline"
                icon="chatbox-outline"
                label={stop('message')}
                style={styles.contact}
                onPress={contact.message}
              />
            </View>
          )}
          {awaitsVisit && <StopTaps trip={trip} delivery={delivery} />}
          {awaitsVisit && (
            <Button
              variant="outline"
              tone="unsent"
              icon="refresh-outline"
              label={t('attempt')}
              onPress={() => model.record({ isAttempt: true })}
            />
          )}
        </View>
        {invoices.length > 0 && (
          <Section title={t('invoices')}>
            {invoices.map(invoice => (
              <InvoiceCard key={invoice.id} invoice={invoice} />
            ))}
          </Section>
        )}
      </ScrollView>
      {contact.choice && <NumberSheet {...contact.choice} />}
      {model.isConfirmingHandBack && (
        <ConfirmSheet
          icon="return-up-back-outline"
          tone="unsent"
          title={t('handBackTitle')}
          text={t('handBackText', { customer: customer.name })}
          confirm={{ label: t('handBackConfirm'), onPress: model.handBack }}
          onCancel={model.cancelHandBack}
        />
      )}
    </Screen>
  );
};

export const DeliveryDetailScreen = withTrip<Routes['DeliveryDetail']>(({ trip, deliveryId }) => {
  const delivery = trip.deliveries.find(({ id }) => id === deliveryId);
  return delivery ? (
    <DeliveryDetail trip={trip} delivery={delivery} />
  ) : (
    <StopGone tripCode={trip.code} />
  );
});
