import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import type { Genre } from '~/domain/genre';

import { GenrePicker } from './GenrePicker';
import { GenreResults } from './GenreResults';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useDebouncedValue } from './useDebouncedValue';
import { Screen, ScreenTitle } from '../common/Screen';

const DEBOUNCE_MS = 150;

function GenreBrowser(): ReactElement {
  const [genre, setGenre] = useState<Genre | null>(null);
  if (!genre) return <GenrePicker onSelect={setGenre} />;
  return <GenreResults genre={genre} onClose={() => setGenre(null)} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  return (
    // An edge-to-edge Android window does not resize for the keyboard either.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Screen hasTabBar>
        <ScreenTitle text={t('tabs.search')} />
        <SearchField text={text} onChangeText={setText} />
        {query === '' ? <GenreBrowser /> : <SearchResults query={query} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
