import { useNavigation } from '@react-navigation/native';
import { BRAKE_DECELS } from '@seamlight/core';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bike from 'lucide-react-native/icons/bike';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Section } from '~/components/Section';
import { SPEED_UNIT_NAMES, useUnits } from '~/features/bike/use-units';
import { useSettings } from '~/store/context';
import { BatterySheet } from './BatterySheet';
import { ChoiceSheet } from './ChoiceSheet';

const UNIT_OPTIONS = (['metric', 'imperial'] as const).map((value) => ({
  value,
  label: SPEED_UNIT_NAMES[value],
}));

const BRAKE_OPTIONS = [
  { value: BRAKE_DECELS.gentle, label: 'Gentle' },
  { value: BRAKE_DECELS.medium, label: 'Medium' },
  { value: BRAKE_DECELS.firm, label: 'Firm' },
];

export function GeneralSection() {
  const navigation = useNavigation();
  const units = useUnits();
  const brakeDecel = useSettings((state) => state.brakeDecel);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [openSheet, setOpenSheet] = useState<'battery' | 'brake' | 'units' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="General">
      <RowGroup>
        <Row
          icon={BatteryMedium}
          tint="green"
          title="Battery estimate"
          onPress={() => setOpenSheet('battery')}
        />
        <Row
          icon={Bike}
          tint="red"
          title="Brake sensitivity"
          value={BRAKE_OPTIONS.find(({ value }) => value === brakeDecel)?.label}
          onPress={() => setOpenSheet('brake')}
        />
        <Row
          icon={Ruler}
          tint="blue"
          title="Units"
          value={SPEED_UNIT_NAMES[units]}
          onPress={() => setOpenSheet('units')}
        />
        <Row icon={Info} tint="orange" title="About" onPress={() => navigation.navigate('About')} />
      </RowGroup>
      {openSheet === 'battery' && <BatterySheet onClose={closeSheet} />}
      {openSheet === 'brake' && (
        <ChoiceSheet
          title="Brake sensitivity"
          explanation="How hard you have to slow down before auto-brake lights the jacket. Gentle lights sooner, and more often when you only coast."
          options={BRAKE_OPTIONS}
          value={brakeDecel}
          onChange={(value) => updateSettings({ brakeDecel: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'units' && (
        <ChoiceSheet
          title="Units"
          explanation="For your speed on the Bike tab. Until you choose, this follows your phone’s region."
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
