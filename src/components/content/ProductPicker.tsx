import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRODUCT_NAME_LIMIT } from '../../../domain/records/fields';
import { useProducts } from '../../store/content';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';
import TextField, { type TextFieldProps } from '../ui/TextField';

export interface ProductChoice {
  id?: string;
  name?: string;
}

interface ProductPickerProps {
  label: string;
  value: ProductChoice;
  /** Always gives both keys, so that spreading it clears the last choice. */
  onChange: (value: ProductChoice) => void;
  error?: string;
  /** The text input to draw with, inside a sheet. */
  input?: TextFieldProps['input'];
}

/** A product from the catalogue, or any other by name. With no catalogue at hand it is a plain field. */
export default function ProductPicker({ label, value, onChange, error, input }: ProductPickerProps) {
  const { t } = useTranslation();
  const products = useProducts().data?.products ?? [];
  const isListed = products.some(({ id }) => id === value.id);
  return (
    <View className="gap-3">
      {products.length > 0 && (
        <ChipGroup label={label}>
          {products.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              tone="bottle"
              chosen={id === value.id}
              onPress={() => onChange(id === value.id ? { id: undefined, name: undefined } : { id, name })}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={products.length > 0 ? t('content:products.otherName', { label }) : label}
        value={isListed ? '' : (value.name ?? '')}
        onChangeText={(name) => onChange({ id: undefined, name: name || undefined })}
        limit={PRODUCT_NAME_LIMIT}
        error={error}
        input={input}
      />
    </View>
  );
}
