import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { goBack } from './navigation';

type Props = {
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** By default, a tablet shows the content in a centred column. */
  isFullWidth?: boolean;
  children: ReactNode;
};

/** Keeps its content clear of the status bar, the cutout and the navigation bar. */
export function Screen({ hasTabBar, isFullWidth, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}>
      <View className={`w-full flex-1 ${isFullWidth ? '' : 'max-w-content'}`}>{children}</View>
    </View>
  );
}

export function ScreenTitle({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="mt-3 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-4">
      <AppText variant="title" className="shrink">
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** A screen above the tabs, with a Back button and an optional `action` opposite it. */
export function DetailScreen({
  action,
  children,
}: {
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-row items-center justify-between px-1 py-1">
        <IconButton icon="chevron-back" color="primary" label={t('common.back')} onPress={goBack} />
        {action}
      </View>
      {children}
    </Screen>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-6">
      {children}
    </ScrollView>
  );
}
