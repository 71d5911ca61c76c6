import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useHoopStore, useSettings } from '../../contexts/StoreContext';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import type { PageProps } from '../../types/routes';
import { DeleteHoopButton } from './DeleteHoopButton';
import { createHoopDraft, parseDraftSize, type HoopDraft } from './hoopDraft';
import { SewingAreaFields } from './SewingAreaFields';

const MAX_LABEL_LENGTH = 40;

const SHAPE_OPTIONS = [
  { value: 'rect', label: 'Rectangle' },
  { value: 'oval', label: 'Oval or round' },
] as const;

export function CustomHoopPage({ route }: PageProps<'CustomHoop'>): ReactElement {
  const customHoops = useHoopStore((state) => state.customHoops);
  const saveCustomHoop = useHoopStore((state) => state.saveCustomHoop);
  // Held in state, so that the page keeps its content while it closes after a deletion.
  const [storedHoop] = useState(() => customHoops.find(({ id }) => id === route.params?.hoopId));
  const [hoopId] = useState(() => storedHoop?.id ?? `custom-${Date.now()}`);
  const [draft, setDraft] = useState(() => createHoopDraft(storedHoop));
  const [units, setUnits] = useState(useSettings().units);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const [isFinished, setIsFinished] = useState(false);
  useGoBackWhen(isFinished);

  const label = draft.label.trim();
  const isEdited = JSON.stringify(draft) !== JSON.stringify(createHoopDraft(storedHoop));
  const updateDraft = (changes: Partial<HoopDraft>): void => setDraft({ ...draft, ...changes });

  function saveHoop(): void {
    Keyboard.dismiss();
    const size = parseDraftSize(draft, units);
    if (label === '' || size === null) setAreErrorsShown(true);
    else setIsFinished(saveCustomHoop({ id: hoopId, label, shape: draft.shape, ...size }));
  }

  return (
    <Screen
      title={storedHoop ? 'Edit hoop' : 'New hoop'}
      footer={<Button label="Save hoop" onPress={saveHoop} />}
    >
      <ScrollContent>
        <TextField
          label="Name"
          value={draft.label}
          onChangeText={(text) => updateDraft({ label: text })}
          errorMessage={areErrorsShown && label === '' ? 'Enter a name.' : null}
          placeholder="Magnetic hoop"
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
        <SegmentedControl
          accessibilityLabel="Shape"
          options={SHAPE_OPTIONS}
          value={draft.shape}
          onChange={(shape) => updateDraft({ shape })}
        />
        <SewingAreaFields
          draft={draft}
          units={units}
          areErrorsShown={areErrorsShown}
          onChange={updateDraft}
          onChangeUnits={setUnits}
        />
        {storedHoop && <DeleteHoopButton hoop={storedHoop} onDeleted={() => setIsFinished(true)} />}
      </ScrollContent>
      <DiscardChangesGuard
        hasUnsavedChanges={isEdited && !isFinished}
        description="What you entered for this hoop hasn't been saved."
      />
    </Screen>
  );
}
