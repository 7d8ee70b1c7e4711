import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { Row } from '~/components/Row';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetList } from '~/features/scene/SheetList';
import { ScreenHeader } from '~/navigation/ScreenHeader';
import licences from './licences.json';

type Licence = (typeof licences)[number];

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <SceneScreen header={<ScreenHeader title="Licences" />}>
      <SheetList
        data={licences}
        contentContainerStyle={{ paddingHorizontal: 8, paddingTop: 12 }}
        renderItem={({ item }) => (
          <Row
            icon={Package}
            tint="blue"
            title={item.id}
            subtitle={item.licence}
            onPress={() => setOpenLicence(item)}
          />
        )}
      />
      {openLicence && (
        <Sheet title={openLicence.id} onClose={() => setOpenLicence(null)}>
          <Text variant="caption">{openLicence.text}</Text>
        </Sheet>
      )}
    </SceneScreen>
  );
}
