import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useColors } from '~/theme/ThemeProvider';

import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const MAX_QUERY_LENGTH = 200;

type Props = { text: string; onChangeText(text: string): void };

export function SearchField({ text, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="mx-4 mt-2 flex-row items-center gap-2 rounded-2xl bg-card pl-3.5 pr-1">
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-1 py-2 font-regular text-body text-text"
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
