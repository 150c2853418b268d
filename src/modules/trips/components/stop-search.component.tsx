import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { boxStyles } from '../../../shared/forms/field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, space } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { Icon } from '../../../shared/ui/icon.component';
import { tripsText } from '../trips.locales';

export interface StopSearchProps {
  search: string;
  onSearch(search: string): void;
  onScan(): void;
  onFocus?(): void;
}

export const StopSearch = ({ search, onSearch, onScan, onFocus }: StopSearchProps): ReactNode => {
  const t = useText(tripsText);
  // A placeholder has only one line.
  const isTextLarge = useWindowDimensions().fontScale > 1.15;
  return (
    <View style={[boxStyles.box, styles.search]}>
      <Icon name="search-outline" colour={palette.muted} />
      <TextInput
        aria-label={t('searchLabel')}
        placeholder={t(isTextLarge ? 'searchLabel' : 'search')}
        placeholderTextColor={palette.muted}
        value={search}
        onChangeText={onSearch}
        onFocus={onFocus}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        enterKeyHint="search"
        style={boxStyles.input}
      />
      {search ? (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          colour={palette.muted}
          onPress={() => onSearch('')}
        />
      ) : (
        <IconButton
          icon="barcode-outline"
          label={t('scan')}
          colour={palette.link}
          onPress={onScan}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ search: { gap: space.sm, paddingRight: 2 } });
