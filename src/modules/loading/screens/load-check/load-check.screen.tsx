import { firstNumbersOf } from '@haulnote/presentation/loading/load-wording.util';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Routes } from '../../../../navigation/routes';
import { useApp } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { AppBar } from '../../../../shared/ui/app-bar.component';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Footer } from '../../../../shared/ui/footer.component';
import { IconButton } from '../../../../shared/ui/icon-button.component';
import { ProgressBar } from '../../../../shared/ui/progress-bar.component';
import { Text } from '../../../../shared/ui/text.component';
import { matchesSearch, StopSearch, withTrip } from '../../../trips';
import { LoadRow } from '../../components/load-row.component';
import { LoadScanner } from '../../components/load-scanner.component';
import { loadCheckText } from '../../load-check.locales';
import { styles } from './load-check.style';
import { useLoadCheckViewModel } from './load-check.view-model';

export const LoadCheckScreen = withTrip<Routes['LoadCheck']>(function LoadCheck({ trip }) {
  const t = useText(loadCheckText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const { KeyboardAvoider } = useApp().device.views;
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const { lines, tickedCount, isTripGone, isTicked, tick, finish, question, isSaving, saveError } =
    useLoadCheckViewModel(trip);
  const progress = { done: tickedCount, total: lines.length };
  const shown = search
    ? lines.filter(({ stop, invoice }) => matchesSearch({ ...stop, invoices: [invoice] }, search))
    : lines;

  return (
    <View style={styles.screen}>
      <AppBar
        title={t('title')}
        subtitle={`${trip.code} · ${t('progress', progress)}`}
        left={<IconButton icon="close" label={common('close')} onPress={navigation.goBack} />}
      />
      {isScanning ? (
        <LoadScanner
          trip={trip}
          onFound={line => tick(line, true)}
          onClose={() => setIsScanning(false)}
        />
      ) : (
        <View style={styles.search}>
          <StopSearch search={search} onSearch={setSearch} onScan={() => setIsScanning(true)} />
        </View>
      )}
      <KeyboardAvoider>
        <FlatList
          data={shown}
          keyExtractor={({ invoice }) => invoice.id}
          contentContainerStyle={styles.list}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => <LoadRow line={item} isTicked={isTicked(item)} onTick={tick} />}
          ListHeaderComponent={
            isScanning || search ? null : <Text variant="meta">{t('hint')}</Text>
          }
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t('noMatch')} hint={t('noMatchHint')} />
          }
        />
      </KeyboardAvoider>
      <Footer>
        {isTripGone && <Banner tone="occurrence" text={t('closed')} />}
        {saveError ? <Banner tone="failed" text={common(`save.${saveError}`)} /> : null}
        <ProgressBar {...progress} />
        <Button label={t('finish')} busy={isSaving} disabled={isTripGone} onPress={finish} />
      </Footer>
      {question && (
        <ConfirmSheet
          icon="cube-outline"
          tone="occurrence"
          title={t('missingTitle', { count: question.missing.length })}
          text={t('missingText', { numbers: firstNumbersOf(question.missing) })}
          confirm={{ label: t('report'), onPress: question.confirm }}
          cancelLabel={t('keepChecking')}
          onCancel={question.cancel}
        />
      )}
    </View>
  );
});
