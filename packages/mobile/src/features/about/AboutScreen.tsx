import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Heart from 'lucide-react-native/icons/heart';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import { Image, View } from 'react-native';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Section } from '~/components/Section';
import { Text } from '~/components/Text';
import { HardwareFacts } from '~/features/connection/HardwareFacts';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { ScreenHeader } from '~/navigation/ScreenHeader';
import { version } from '../../../package.json';

export function AboutScreen() {
  const navigation = useNavigation();
  return (
    <SceneScreen header={<ScreenHeader title="About" />}>
      <SheetScrollView className="gap-5 pt-5">
        <View className="flex-row items-center gap-4">
          <Image
            aria-hidden
            source={require('../../../assets/icon.png')}
            style={{ width: 64, height: 64, borderRadius: 16 }}
          />
          <View className="flex-1">
            <Text variant="title" isScaleCapped>
              Seamlight
            </Text>
            <Text color="mutedForeground">Version {version}</Text>
          </View>
        </View>
        <Section title="What your jacket needs">
          <HardwareFacts />
        </Section>
        <Section title="Safety and privacy">
          <RowGroup>
            <Row
              icon={Bike}
              tint="orange"
              title="Bike safety"
              subtitle="Wear the jacket with proper bike lights, never in place of them, and keep giving hand signals. Check which lights are legal where you ride."
            />
            <Row
              icon={Zap}
              tint="yellow"
              title="Flashing lights"
              subtitle="Many effects flash or flicker, which can cause seizures in people with photosensitive epilepsy. Think of those around you too."
            />
            <Row
              icon={ShieldCheck}
              tint="green"
              title="Privacy"
              subtitle="No account, no internet, no data collected. Layouts and favourites stay on this phone. Sound, location and heart rate are never saved."
            />
          </RowGroup>
        </Section>
        <Section title="Credits">
          <RowGroup>
            <Row
              icon={Heart}
              tint="red"
              title="LEDLINK"
              subtitle="The effects follow the open-source LEDLINK firmware, from alinke/rogue-ai-costume. Console and game names belong to their owners."
            />
            <Row icon={Scale} tint="blue" title="Licences" onPress={() => navigation.navigate('Licences')} />
          </RowGroup>
        </Section>
      </SheetScrollView>
    </SceneScreen>
  );
}
