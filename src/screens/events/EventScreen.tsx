import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import type { DiaryEvent } from '../../../domain/records/event';
import LinkedEntries from '../../components/events/LinkedEntries';
import MealMarks from '../../components/events/MealMarks';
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
import { eventFields, typeTitle } from '../../i18n/describeEvent';
import { dosesText } from '../../i18n/reactionText';
import { hideToast, toastSaved } from '../../services/toast';
import { useChild } from '../../store/children';
import { ask } from '../../store/dialog';
import { openEntry } from '../../store/entrySheet';
import { useEvent } from '../../store/events';
import { deletionOf, saveRecord } from '../../store/records';
import { useSettings } from '../../store/store';

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const query = useEvent(route.params.eventId);
  const { event, links } = query.currentData ?? {};
  const child = useChild(event?.childId);
  const title = event ? typeTitle(event) : t('events:entry');

  const remove = useAction(async (doomed: DiaryEvent) => {
    // An Undo tapped before this one's appears would take back another entry.
    hideToast();
    const doses = links?.doses ?? [];
    const both =
      doses.length > 0 &&
      (await ask({
        title: t('reactions:deleteTitle'),
        message: t('reactions:deleteMessage', { doses: dosesText(doses, doomed) }),
        choices: [
          { label: t('reactions:deleteAlone'), value: false },
          { label: t('reactions:deleteBoth'), value: true, kind: 'danger' },
        ],
      }));
    if (both === null) return;
    const deleted = await saveRecord('events', { ...deletionOf(doomed), along: both ? doses.map(deletionOf) : [] });
    const type = both ? t('reactions:withMedicine') : title;
    toastSaved(t('events:deleted', { type, name: child?.name ?? '' }), deleted);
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
              <UnsettledNotice kind="events" id={found.event.id} />
              <Panel>
                {eventFields(found.event, settings, found.links).map(({ label, value }) => (
                  <View key={label} className="gap-1">
                    <Txt variant="label" tone="muted">
                      {label}
                    </Txt>
                    <Txt variant="reading" selectable>
                      {value}
                    </Txt>
                  </View>
                ))}
              </Panel>
              <MealMarks event={found.event} listed={child?.allergens} />
              <LinkedEntries {...found} />
              <PhotoGallery ids={found.event.photoIds} />
            </>
          ) : (
            <EmptyState icon="book-open-outline" title={t('events:gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
