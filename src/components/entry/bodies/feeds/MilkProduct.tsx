import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { productKey, recentProducts, type Product } from '../../../../../domain/entries/bottles';
import { distinct } from '../../../../../domain/entries/foods';
import { fold } from '../../../../../domain/fold';
import { PRODUCT_NAME_LIMIT } from '../../../../../domain/records/fields';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { useProducts } from '../../../../store/content';
import Chip from '../../../ui/Chip';
import ChipGroup from '../../../ui/ChipGroup';
import TextField from '../../../ui/TextField';
import Toggle from '../../../ui/Toggle';
import FormPart from '../../parts/FormPart';

interface MilkProductProps {
  milk: 'first' | 'second';
  form: EntryForm<'bottle'>;
  value: Partial<Product>;
  onChange: (product: Product) => void;
}

const FROM_CATALOGUE = 4;

/** A milk's product: one of this profile's, one of the catalogue's, or any other by name. */
export default function MilkProduct({ milk, form, value, onChange }: MilkProductProps) {
  const { t } = useTranslation();
  const { child, earlier } = form.start;
  const { productId, productName, isFormula = false } = value;
  const path = milk === 'first' ? 'productName' : 'secondProductName';
  const recent = useMemo(() => recentProducts(child, earlier.bottles), [child, earlier.bottles]);
  const own = distinct<Product>(
    [...recent, { productName: t('feeds:bottle.breastMilk'), isFormula: false }],
    productKey,
  );

  // The catalogue is offered to a profile with no products yet, and else for what is typed in the field.
  const [typed, setTyped] = useState<string>();
  const catalogue = (useProducts().data?.products ?? [])
    .filter(
      ({ id, name }) =>
        id === productId || (typed === undefined ? recent.length === 0 : fold(name).includes(fold(typed))),
    )
    .map(({ id, name }): Product => ({ productId: id, productName: name, isFormula: true }));
  const offered = distinct([...own, ...catalogue], productKey).slice(0, own.length + FROM_CATALOGUE);

  return (
    <>
      <ChipGroup label={t(`feeds:bottle.${milk}.recent`)}>
        {offered.map((product) => {
          const name = product.productName ?? '';
          return (
            <Chip
              key={productKey(product)}
              tone="bottle"
              label={name}
              aria-label={milk === 'first' ? name : t('feeds:bottle.secondNamed', { name })}
              chosen={productKey(product) === productKey(value)}
              onPress={() => onChange({ productId: undefined, ...product })}
            />
          );
        })}
      </ChipGroup>
      <FormPart path={path}>
        <TextField
          label={t(`feeds:bottle.${milk}.product`)}
          value={productName ?? ''}
          limit={PRODUCT_NAME_LIMIT}
          error={form.error(path)}
          selectTextOnFocus
          onChangeText={(name) => {
            setTyped(name);
            const known = own.find((product) => productKey(product) === productKey({ productName: name }));
            onChange({ productId: undefined, isFormula, ...known, productName: name || undefined });
          }}
        />
      </FormPart>
      <Toggle
        label={t(`feeds:bottle.${milk}.isFormula`)}
        detail={t('feeds:bottle.isFormulaDetail')}
        value={isFormula}
        onChange={(next) => onChange({ productId, productName, isFormula: next })}
      />
    </>
  );
}
