import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { withFormulaChange } from '../../../domain/entries/bottles';
import { SEXES, type Child } from '../../../domain/records/child';
import { checkChild } from '../../../domain/records/childForm';
import { tilesOf } from '../../../domain/tiles';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCurrentDay } from '../../hooks/useNow';
import { RefusalContext } from '../../hooks/useReveal';
import { problemText } from '../../i18n/problemText';
import { toastSaved } from '../../services/toast';
import { removeChild, selectChild } from '../../store/children';
import { ask } from '../../store/dialog';
import { saveRecord } from '../../store/records';
import TwinWarning from '../account/TwinWarning';
import AllergenPicker, { type AllergenPickerHandle } from '../allergens/AllergenPicker';
import ProductPicker from '../content/ProductPicker';
import ProfileMedicines from '../medicines/ProfileMedicines';
import PhotoField from '../photos/PhotoField';
import UnsettledNotice from '../sync/UnsettledNotice';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';
import DateField from '../ui/DateField';
import ErrorText from '../ui/ErrorText';
import Panel from '../ui/Panel';
import Screen from '../ui/Screen';
import TextField from '../ui/TextField';
import TileChoice from './TileChoice';

interface ChildFormProps {
  stored: Child;
  isNew?: boolean;
}

export default function ChildForm({ stored, isNew }: ChildFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCurrentDay();
  const scroller = useRef<ScrollView>(null);
  const picker = useRef<AllergenPickerHandle>(null);
  const [refusal, setRefusal] = useState<{ path: string }>();
  // An untouched form follows the diary. From the first touch it holds still, and Save joins it with what came since.
  const [edit, setEdit] = useState<{ from: Child; to: Child }>();
  const [typedAllergen, setTypedAllergen] = useState('');
  const [tried, setTried] = useState(false);
  const release = useLeaveGuard(edit !== undefined || typedAllergen !== '');

  const { from, to: values } = edit ?? { from: stored, to: stored };
  const change = (more: Partial<Child>) =>
    setEdit((earlier = { from, to: values }) => ({ ...earlier, to: { ...earlier.to, ...more } }));
  const problems = tried ? checkChild(values, today).problems : [];
  function errorAt(field: keyof Child) {
    const problem = problems.find(({ path }) => path.split('.')[0] === field);
    return (
      problem && (field === 'name' && problem.code === 'required' ? t('children:nameNeeded') : problemText(problem))
    );
  }

  async function save() {
    const allergens = await picker.current?.commit();
    if (!allergens) return;
    const { child, problems: found } = checkChild({ ...values, allergens }, today);
    setTried(true);
    if (found[0]?.path.startsWith('medicines')) return setRefusal({ path: found[0].path });
    if (!child)
      return found[0]?.path === 'formulaName' ? scroller.current?.scrollToEnd() : scroller.current?.scrollTo({ y: 0 });
    const saved = await saveRecord('children', {
      from: isNew ? null : from,
      to: withFormulaChange(from, child, Date.now()),
    });
    toastSaved(t('children:saved', { name: saved.record.name }), isNew ? undefined : saved);
    release();
    if (!isNew) return navigation.goBack();
    selectChild(child.id);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  async function remove() {
    const confirmed = await ask({
      title: t('children:deleteTitle', { name: stored.name }),
      message: t('children:deleteMessage', { name: stored.name }),
      choices: [{ label: t('common:delete'), value: true, kind: 'danger' }],
    });
    if (!confirmed) return;
    await removeChild(stored.id);
    toastSaved(t('children:deleted', { name: stored.name }));
    release();
    navigation.goBack();
  }

  const action = useAction((work: () => Promise<void>) => work());

  return (
    <Screen
      title={t(isNew ? 'children:add' : 'children:editTitle')}
      width="form"
      scrollRef={scroller}
      footer={
        <>
          <ErrorText message={action.error} />
          <Button kind="main" label={t('common:save')} onPress={() => action.run(save)} />
        </>
      }
    >
      <UnsettledNotice kind="children" id={stored.id} />
      {isNew && <TwinWarning />}
      <Panel>
        <TextField
          label={t('children:name')}
          hint={t('children:nameHint')}
          value={values.name}
          onChangeText={(name) => change({ name })}
          error={errorAt('name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <DateField
          clearable
          label={t('children:birthDate')}
          value={values.birthDate}
          onChange={(birthDate) => change({ birthDate })}
          error={errorAt('birthDate')}
        />
        <ChipGroup single label={t('children:sex')}>
          {SEXES.map((sex) => (
            <Chip
              key={sex}
              role="radio"
              label={t(`children:sexes.${sex}`)}
              chosen={values.sex === sex}
              onPress={() => change({ sex })}
            />
          ))}
        </ChipGroup>
      </Panel>
      <Panel>
        <AllergenPicker
          ref={picker}
          value={values.allergens}
          onChange={(allergens) => change({ allergens })}
          typed={typedAllergen}
          onTyped={setTypedAllergen}
          error={errorAt('allergens')}
        />
      </Panel>
      <Panel>
        <RefusalContext value={refusal}>
          <ProfileMedicines
            value={values.medicines ?? []}
            onChange={(medicines) => change({ medicines })}
            problems={problems}
          />
        </RefusalContext>
        <ProductPicker
          label={t('children:formula')}
          value={{ id: values.formulaProductId, name: values.formulaName }}
          onChange={({ id, name }) => change({ formulaProductId: id, formulaName: name })}
          error={errorAt('formulaName')}
        />
        <PhotoField
          label={t('children:photo')}
          max={1}
          ids={values.photoId ? [values.photoId] : []}
          onChange={([photoId]) => change({ photoId })}
        />
      </Panel>
      <TileChoice value={tilesOf(values, today)} onChange={(tiles) => change({ tiles })} />
      {!isNew && (
        <Button kind="danger" icon="trash-can-outline" label={t('common:delete')} onPress={() => action.run(remove)} />
      )}
    </Screen>
  );
}
