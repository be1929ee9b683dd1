import { listedAllergensIn } from '../../domain/allergens/inFoods';
import { runningSide, secondsField, type Breastfeed, type Side } from '../../domain/entries/breastfeed';
import { BREAST_SIDES, type DiaryEvent, type EventOf, type FoodDetail } from '../../domain/records/event';
import { foodsOf, milksOf, totalMl, type Milk } from '../../domain/records/eventParts';
import { agoText, durationText, timeText } from './dates';
import type { UnitChoice, Wording } from './describeEvent';
import { t } from './i18n';
import { volumeText, yesOrNo } from './measures';

/** "toast (1 slice; tagged Wheat)" */
function foodText({ food, amount, allergens = [] }: FoodDetail): string {
  const tags = allergens.length > 0 && t('feeds:meal.tagged', { tags: allergens.join(', ') });
  const details = [amount, tags].filter(Boolean).join('; ');
  return details ? t('feeds:meal.withDetails', { food, details }) : food;
}

export function mealWording(meal: EventOf<'meal'>): Wording {
  const foods = foodsOf(meal).map(foodText);
  return {
    summary: [foods.join(', ')],
    fields: { eatenBy: meal.byParent && t('feeds:meal.parent'), foods: foods.join(meal.foodDetails ? '\n' : ', ') },
  };
}

/** "Listed allergen: Egg", where the foods name or are tagged with any of the profile's. */
export function allergenMark(foods: FoodDetail[], listed: string[]): string | undefined {
  const found = listedAllergensIn(foods, listed);
  return found.length > 0 ? t('feeds:meal.listed', { count: found.length, allergens: found.join(', ') }) : undefined;
}

export const mealMark = (event: DiaryEvent, listed: string[] = []): string | undefined =>
  event.type === 'meal' ? allergenMark(foodsOf(event), listed) : undefined;

export const milkName = ({ productName, isFormula }: Milk): string =>
  productName || t(isFormula ? 'events:formula' : 'feeds:bottle.other');

const productText = (milk: Milk): string =>
  milk.productName && !milk.isFormula ? t('feeds:bottle.notFormula', { name: milk.productName }) : milkName(milk);

export function bottleWording(bottle: EventOf<'bottle'>, { volumeUnit }: UnitChoice): Wording {
  const milks = milksOf(bottle);
  const { productName, isFormula, volumeMl } = bottle;
  const second = milks[1];
  const amountOf = (ml: number) => volumeText(ml, volumeUnit);
  const alone = isFormula ? [productName || t('events:formula')] : [productName, t('events:notFormula')];
  const each = (milk: Milk) => t('feeds:bottle.milk', { amount: amountOf(milk.volumeMl), product: productText(milk) });
  return {
    figure: amountOf(totalMl(milks, volumeUnit)),
    summary: second ? [milks.map(each).join(' + ')] : alone,
    fields: {
      amount: amountOf(volumeMl),
      product: productName,
      formula: yesOrNo(isFormula),
      secondAmount: second && amountOf(second.volumeMl),
      secondProduct: second?.productName,
      secondFormula: second && yesOrNo(second.isFormula),
    },
  };
}

/** "12 min", or "40 s" for less than one. */
export const feedLengthText = (seconds: number): string =>
  seconds > 0 && seconds < 60
    ? t('feeds:breastfeed.seconds', { seconds })
    : durationText(Math.round(seconds / 60) * 60_000);

const exactLengthText = (seconds: number): string =>
  seconds < 60 || seconds % 60 === 0
    ? feedLengthText(seconds)
    : t('feeds:breastfeed.minutesSeconds', { minutes: durationText(seconds * 1000), seconds: seconds % 60 });

/** "8:05", as a stopwatch reads. */
export const stopwatchText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** For the middle of a sentence. */
export const onSide = (side: Side) => ({ side: t(`feeds:breastfeed.onSide.${side}`) });

export function breastfeedWording(feed: Breastfeed): Wording {
  const { leftSeconds, rightSeconds, lastSide, timer, timerSince } = feed;
  const running = runningSide(feed);
  const state =
    timer && (running ? t('feeds:breastfeed.runningOn', onSide(running)) : t('feeds:breastfeed.timerPaused'));
  const sides = BREAST_SIDES.filter((side) => feed[secondsField(side)] > 0).map((side) =>
    t('feeds:breastfeed.sideLength', {
      side: t(`feeds:breastfeed.side.${side}`),
      length: feedLengthText(feed[secondsField(side)]),
    }),
  );
  const time = timerSince && timeText(Date.parse(timerSince), feed.timeZone);
  return {
    figure: running ? undefined : feedLengthText(leftSeconds + rightSeconds),
    summary: [...sides, state ?? (sides.length !== 1 && lastSide && t('feeds:breastfeed.endedOn', onSide(lastSide)))],
    fields: {
      timer: state && time ? t('feeds:breastfeed.since', { state, time }) : state,
      left: exactLengthText(leftSeconds),
      right: exactLengthText(rightSeconds),
      lastSide: lastSide && t(`feeds:breastfeed.side.${lastSide}`),
    },
  };
}

/** For the tile on Today: "2 h ago · left". */
export function lastBreastfeedText({ startAt, lastSide, timer }: Breastfeed, now: number): string {
  if (timer) return t(timer === 'paused' ? 'feeds:breastfeed.timerPaused' : 'feeds:breastfeed.timerRunning');
  const ago = agoText(Date.parse(startAt), now);
  return lastSide ? t('feeds:breastfeed.tile', { ago, ...onSide(lastSide) }) : ago;
}

/** The toast for a breastfeed that has ended, or has just been started. */
export function breastfeedSavedText(feed: Breastfeed, name: string, edited: boolean): string | undefined {
  if (feed.timer) return edited ? undefined : t('feeds:breastfeed.started', { name });
  return t('feeds:breastfeed.ended', { name, length: feedLengthText(feed.leftSeconds + feed.rightSeconds) });
}
