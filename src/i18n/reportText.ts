import { EVENT_TYPES, type EventType } from '../../domain/records/event';
import type { MailState } from '../../domain/reportMail';
import type { Day } from '../../domain/time/calendar';
import { dayText } from './dates';
import { t } from './i18n';

export const datesText = ({ from, to }: { from: Day; to: Day }): string =>
  from === to ? dayText(from) : t('reports:dates', { from: dayText(from), to: dayText(to) });

export const typesText = (types: EventType[]): string =>
  EVENT_TYPES.every((type) => types.includes(type))
    ? t('reports:allTypes')
    : types.map((type) => t(`events:type.${type}`)).join(', ');

export const statusText = ({ status, sentTo }: MailState): string =>
  t(`reports:status.${status}`, { to: sentTo ?? t('reports:unknownRecipient') });
