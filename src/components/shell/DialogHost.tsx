import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { takesPress } from '../../services/device/secondTap';
import { useQuestion } from '../../store/dialog';
import Button from '../ui/Button';
import Txt from '../ui/Txt';
import Overlay from './Overlay';

/** The app's one dialog. `ask` opens it. */
export default function DialogHost() {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;
  const dismiss = () => question.answer(null);
  return (
    <Overlay label={question.title} onDismiss={dismiss}>
      <View className="flex-1 items-center justify-center px-5 py-14">
        <View
          className="max-h-full w-full max-w-[420px] rounded-sheet border border-line bg-card"
          style={{ zIndex: 1 }}
        >
          <ScrollView contentContainerClassName="gap-2 p-6">
            <Txt variant="title" heading={2}>
              {question.title}
            </Txt>
            {question.message ? <Txt tone="muted">{question.message}</Txt> : null}
            <View className="gap-2 pt-3">
              {question.choices.map(({ label, kind, value }, index) => (
                <Button key={index} label={label} kind={kind} onPress={() => question.answer(value)} />
              ))}
              {question.cancel !== false && (
                <Button label={question.cancel ?? t('common:cancel')} kind="quiet" onPress={dismiss} />
              )}
            </View>
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => takesPress(event) && dismiss()}
          className="absolute inset-0 bg-deep/80"
        />
      </View>
    </Overlay>
  );
}
