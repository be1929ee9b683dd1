import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_TRAITS } from '../../../../domain/eventTypes';
import type { EventType } from '../../../../domain/records/event';
import { useKeyboardFrame } from '../../../hooks/useKeyboard';
import { moveFocusTo } from '../../../services/device/focus';
import { useEntrySheet } from '../../../store/entrySheet';
import IconButton from '../../ui/IconButton';
import IconDisc from '../../ui/IconDisc';
import Txt from '../../ui/Txt';

interface SheetHeaderProps {
  title: string;
  childName: string;
  type?: EventType;
  onClose: () => void;
}

/** The title takes the focus when the sheet opens. No field does, so no keyboard opens unasked. */
export default function SheetHeader({ title, childName, type, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const open = useEntrySheet().phase === 'open';
  const { cramped } = useKeyboardFrame();
  const heading = useRef<View>(null);
  useEffect(() => {
    if (open && heading.current) moveFocusTo(heading.current);
  }, [open]);

  return (
    <View className={`flex-row items-center gap-3 pb-2 pl-5 pr-3 ${cramped ? 'hidden' : ''}`}>
      {type && <IconDisc icon={EVENT_TRAITS[type].icon} tone={type} />}
      <View ref={heading} accessible role="heading" aria-level={1} tabIndex={-1} className="flex-1 web:outline-none">
        <Txt variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Txt>
        <Txt variant="eyebrow" tone="muted">
          {t('forms:forChild', { name: childName })}
        </Txt>
      </View>
      <IconButton icon="close" label={t('common:close')} onPress={onClose} />
    </View>
  );
}
