import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Child } from '../../../domain/records/child';
import { selectChild, useChildren } from '../../store/children';
import { ask } from '../../store/dialog';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';

/** What the gutters, the arrow and the card button take of the window's width. */
const BESIDE_THE_NAME = 170;
const LETTER_WIDTH = 14;

interface ChildSwitcherProps {
  child: Child;
}

/** The child's name as a screen's title. A tap offers the others. It is never cut, since twins' names may differ only at the end. */
export default function ChildSwitcher({ child }: ChildSwitcherProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: children = [] } = useChildren();
  const long = child.name.length * LETTER_WIDTH > useWindowDimensions().width - BESIDE_THE_NAME;

  async function choose() {
    const choice = await ask<Child | 'add'>({
      title: t('today:switchTitle'),
      choices: [
        ...children.map((each) => ({
          label: each.name,
          value: each,
          kind: each.id === child.id ? ('main' as const) : undefined,
        })),
        { label: t('children:add'), value: 'add', kind: 'quiet' },
      ],
    });
    if (choice === 'add') navigation.navigate('ChildEditor');
    else if (choice) selectChild(choice.id);
  }

  return (
    <View role="heading" aria-level={1} className="-my-2 flex-row">
      <Tap
        aria-label={t('today:switchChild', { name: child.name })}
        onPress={choose}
        className="min-h-12 min-w-12 shrink flex-row items-center gap-1 py-2"
      >
        <Txt variant={long ? 'longTitle' : 'screenTitle'} className="shrink">
          {child.name}
        </Txt>
        <Icon name="chevron-down" size={24} />
      </Tap>
    </View>
  );
}
