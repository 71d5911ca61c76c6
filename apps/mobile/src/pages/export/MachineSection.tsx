import { useNavigation } from '@react-navigation/native';
import type { Machine } from '@tambour/formats';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

const NO_MACHINE_NOTE = 'Choose your machine, and its format is picked for you every time.';

export function MachineSection({ machine }: { machine: Machine | undefined }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section note={machine ? (machine.note ?? undefined) : NO_MACHINE_NOTE}>
      <ListRow
        kind="link"
        title="My machine"
        value={machine?.brand ?? 'Not set'}
        onPress={() => navigation.navigate('Machine')}
      />
    </Section>
  );
}
