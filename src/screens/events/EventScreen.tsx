import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import type { DiaryEvent } from '../../../domain/records/event';
import PhotoGallery from '../../components/photos/PhotoGallery';
import UnsettledNotice from '../../components/sync/UnsettledNotice';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import ErrorText from '../../components/ui/ErrorText';
import IconDisc from '../../components/ui/IconDisc';
import Loaded from '../../components/ui/Loaded';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Txt from '../../components/ui/Txt';
import type { ScreenProps } from '../../config/routes';
import { useAction } from '../../hooks/useAction';
import { eventFields } from '../../i18n/describeEvent';
import { toastSaved } from '../../services/toast';
import { useChild } from '../../store/children';
import { openEntry } from '../../store/entrySheet';
import { useEvent } from '../../store/events';
import { deleteRecord } from '../../store/records';
import { useSettings } from '../../store/store';

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const query = useEvent(route.params.eventId);
  const event = query.currentData;
  const child = useChild(event?.childId);
  const title = t(event ? `events:type.${event.type}` : 'events:entry');

  const remove = useAction(async (doomed: DiaryEvent) => {
    const deleted = await deleteRecord('events', doomed);
    toastSaved(t('events:deleted', { type: title, name: child?.name ?? '' }), deleted);
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      eyebrow={child?.name}
      width="form"
      actions={event && <IconDisc icon={EVENT_TRAITS[event.type].icon} tone={event.type} size={48} />}
      footer={
        event && (
          <>
            <ErrorText message={remove.error} />
            <View className="flex-row flex-wrap gap-2">
              <Button
                kind="danger"
                icon="trash-can-outline"
                label={t('common:delete')}
                onPress={() => remove.run(event)}
                className="grow"
              />
              <Button
                kind="main"
                icon="pencil-outline"
                label={t('common:edit')}
                onPress={() => openEntry({ type: event.type, childId: event.childId, event })}
                className="grow-[3]"
              />
            </View>
          </>
        )
      }
    >
      <Loaded query={query}>
        {(found) =>
          found ? (
            <>
              <UnsettledNotice kind="events" id={found.id} />
              <Panel>
                {eventFields(found, settings).map(({ label, value }) => (
                  <View key={label} className="gap-1">
                    <Txt variant="label" tone="muted">
                      {label}
                    </Txt>
                    <Txt variant="reading" figures selectable>
                      {value}
                    </Txt>
                  </View>
                ))}
              </Panel>
              <PhotoGallery ids={found.photoIds} />
            </>
          ) : (
            <EmptyState icon="book-open-outline" title={t('events:gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
