import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { BehaviourPresetList } from '@/components/behaviours/BehaviourPresetList';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { BEHAVIOUR_PRESETS, DEFAULT_BEHAVIOUR_PRESET, type BehaviourPreset } from '@/constants/behaviourPresets';
import { getClassroomPresets, planBehaviourImport } from '@/domain/behaviourSets';
import { getClassroomCapacityError } from '@/domain/capacity';
import { CLASSROOM_SCHEMA } from '@/domain/classroomSchemas';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useImportBehaviours } from '@/hooks/useImportBehaviours';
import type { ScreenProps } from '@/navigation/routes';
import { createId } from '@/services/ids';

import { ClassNameField } from './ClassNameField';

const EMPTY_PRESET: BehaviourPreset = { id: 'empty', name: 'Start empty', behaviours: [] };
const FEATURED_PRESET_COUNT = 3;

export function NewClassScreen({ navigation }: ScreenProps<'NewClass'>): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const importBehaviours = useImportBehaviours();
  const classrooms = useClassrooms();
  const scrollRef = useRef<ScrollView>(null);
  const [preset, setPreset] = useState(DEFAULT_BEHAVIOUR_PRESET);
  const [showsAllPresets, setShowsAllPresets] = useState(false);
  const capacityError = getClassroomCapacityError(classrooms);
  const presets = [...BEHAVIOUR_PRESETS, ...getClassroomPresets(classrooms)];

  const form = useFormik({
    initialValues: { name: '' },
    validationSchema: CLASSROOM_SCHEMA,
    onSubmit: (values) => {
      const classId = createId();
      enqueueOperations({ type: 'create_classroom', classId, ...CLASSROOM_SCHEMA.cast(values) });
      importBehaviours(classId, planBehaviourImport([], preset.behaviours));
      allowLeaving();
      navigation.replace('Board', { classId });
    },
  });
  const { discardDialog, allowLeaving } = useDiscardConfirmation(form.dirty);

  const submitForm = (): void => {
    // Brings the name's error into view, if there is one.
    scrollRef.current?.scrollTo({ y: 0 });
    void form.submitForm();
  };

  return (
    <FormikProvider value={form}>
      <Screen
        scrollRef={scrollRef}
        header={<ScreenHeader title="New class" dismissal="close" />}
        footer={
          <Button
            label="Create class"
            disabled={Boolean(capacityError)}
            loading={form.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <ClassNameField error={capacityError} />
        <Section title="What will you celebrate?" detail="You can edit these later">
          <BehaviourPresetList
            presets={[...(showsAllPresets ? presets : presets.slice(0, FEATURED_PRESET_COUNT)), EMPTY_PRESET]}
            selectedId={preset.id}
            onSelect={setPreset}
          />
          {!showsAllPresets && (
            <Button
              variant="link"
              icon="chevron-down"
              label={presets.length > BEHAVIOUR_PRESETS.length ? 'More sets, or copy a class' : 'More sets'}
              onPress={() => setShowsAllPresets(true)}
            />
          )}
        </Section>
        {discardDialog}
      </Screen>
    </FormikProvider>
  );
}
