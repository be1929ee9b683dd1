import type { Scale } from '../../../domain/totals/scale';
import { palette, typeface } from '../../theme/tokens';

export const PLOT_HEIGHT = 140;
export const VALUE_AXIS_WIDTH = 36;

/** A drawing has no room for its labels to grow. Its figures are always given as text too, which does. */
export const AXIS_TEXT = { color: palette.faint, fontFamily: typeface.medium, fontSize: 11, lineHeight: 14 };

/** What every gifted chart here shares. Its values must be given as distances from `scale.min`. */
export const chartLook = (scale: Scale, width: number) => ({
  width,
  height: PLOT_HEIGHT,
  maxValue: scale.max - scale.min,
  noOfSections: scale.sections,
  yAxisLabelTexts: Array.from({ length: scale.sections + 1 }, (_, index) => String(scale.min + index * scale.step)),
  yAxisLabelWidth: VALUE_AXIS_WIDTH,
  yAxisTextStyle: AXIS_TEXT,
  yAxisThickness: 0,
  xAxisColor: palette.line,
  xAxisLabelsHeight: 0,
  rulesType: 'solid',
  rulesColor: palette.divider,
  endSpacing: 0,
  allowFontScaling: false,
  disableScroll: true,
});
