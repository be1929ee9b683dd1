import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon, { type IconName } from '../components/ui/Icon';
import Tap from '../components/ui/Tap';
import Txt from '../components/ui/Txt';
import type { TabParamList } from '../config/routes';
import { useKeyboardFrame } from '../hooks/useKeyboard';

const ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'view-grid-outline',
  History: 'book-open-outline',
  Charts: 'chart-timeline-variant',
  More: 'dots-horizontal',
};

interface TabBarProps extends BottomTabBarProps {
  /** Stands at the side of a wide window. */
  rail: boolean;
  onAdd: () => void;
}

export default function TabBar({ state, navigation, insets, rail, onAdd }: TabBarProps) {
  const { t } = useTranslation();
  const { typing } = useKeyboardFrame();
  // A rail's places close up in a low window, such as a browser's on a phone that is held sideways.
  const slot = `items-center justify-center ${rail ? 'max-h-16 grow' : 'min-h-16 flex-1'}`;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const current = index === state.index;
    return (
      <Tap
        key={route.key}
        aria-label={t(`shell:tabs.${name}`)}
        {...(current && { 'aria-current': 'page', accessibilityState: { selected: true } })}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }}
        className={`gap-0.5 ${slot}`}
      >
        <View
          className={`h-8 w-14 items-center justify-center rounded-full ${current ? 'bg-chosen' : 'bg-transparent'}`}
        >
          <Icon name={ICONS[name]} size={24} tone={current ? 'action' : 'muted'} />
        </View>
        <Txt variant="tab" tone={current ? 'action' : 'muted'} numberOfLines={1}>
          {t(`shell:tabs.${name}`)}
        </Txt>
      </Tap>
    );
  });
  const middle = tabs.length / 2;

  return (
    <View
      role="navigation"
      aria-label={t('shell:sections')}
      className={`border-divider bg-card ${rail ? 'justify-center gap-1 border-r' : 'flex-row border-t px-1 pt-1.5'} ${typing && !rail ? 'hidden' : ''}`}
      style={
        rail ? { width: 88 + insets.left, paddingLeft: insets.left } : { paddingBottom: Math.max(insets.bottom, 6) }
      }
    >
      {tabs.slice(0, middle)}
      <Tap aria-label={t('shell:addEntry')} onPress={onAdd} className={slot}>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-action">
          <Icon name="plus" size={28} tone="on-action" />
        </View>
      </Tap>
      {tabs.slice(middle)}
    </View>
  );
}
