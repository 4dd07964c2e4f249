import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { goBack } from './navigation';

const MAX_HEIGHT_RATIO = 0.85;

/** The content of a form sheet. The sheet fits it, and it scrolls when the text is large. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
      <View
        role="dialog"
        aria-label={title}
        className="w-full max-w-content gap-3 self-center p-4"
        style={{ marginBottom: insets.bottom }}>
        <View className="flex-row items-start">
          <AppText variant="heading" className="flex-1 pt-2">
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
