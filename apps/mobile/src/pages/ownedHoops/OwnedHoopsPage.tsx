import { listHoops } from '@tambour/hoops';
import type { ReactElement } from 'react';

import { AddAndDoneButtons } from '../../components/AddAndDoneButtons';
import { groupByBrand } from '../../components/groupByBrand';
import { HoopRow } from '../../components/hoops/HoopRow';
import { PageIntroduction } from '../../components/PageIntroduction';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { useHoopStore } from '../../contexts/StoreContext';
import type { PageProps } from '../../types/routes';

export function OwnedHoopsPage({ navigation }: PageProps<'OwnedHoops'>): ReactElement {
  const customHoops = useHoopStore((state) => state.customHoops);
  const ownedHoops = useHoopStore((state) => state.ownedHoops);
  const setHoopOwned = useHoopStore((state) => state.setHoopOwned);

  return (
    <Screen
      title="My hoops"
      footer={
        <AddAndDoneButtons
          addLabel="Add a custom hoop"
          onAdd={() => navigation.navigate('CustomHoop')}
        />
      }
    >
      <ScrollContent>
        <PageIntroduction text="Check the hoops you own. They are listed first, and the Library can show what fits them." />
        {customHoops.length > 0 && (
          <Section title="Custom hoops">
            {customHoops.map((hoop) => (
              <HoopRow
                key={hoop.id}
                hoop={hoop}
                kind="link"
                onPress={() => navigation.navigate('CustomHoop', { hoopId: hoop.id })}
              />
            ))}
          </Section>
        )}
        {groupByBrand(listHoops()).map(({ brand, items: hoops }) => (
          <Section key={brand} title={brand}>
            {hoops.map((hoop) => {
              const isOwned = ownedHoops.some(({ id }) => id === hoop.id);
              return (
                <HoopRow
                  key={hoop.id}
                  hoop={hoop}
                  kind="checkbox"
                  isChecked={isOwned}
                  onPress={() => setHoopOwned(hoop.id, !isOwned)}
                />
              );
            })}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
