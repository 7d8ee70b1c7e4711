import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { FakeDevices } from '../fakes/fake-devices';
import { SCENARIOS, type ScenarioName } from '../scenarios';
import { getPanelActions } from './panel-actions';

const POLL_INTERVAL_MS = 250;
const SHOWN_WRITE_COUNT = 5;

function describeController(fakes: FakeDevices): string {
  const controller = fakes.getController();
  if (!controller) return 'No controller nearby';
  const { shown, effect, brightness, speed, turn } = controller.getState();
  const writes = controller.getWrites().slice(-SHOWN_WRITE_COUNT).reverse();
  return [
    `${controller.name} (${controller.protocol}), ${controller.isConnected() ? 'connected' : 'not connected'}`,
    `shown=${shown} effect=${effect} brightness=${brightness} speed=${speed} turn=${turn}`,
    ...writes.map(({ text }) => `← ${text}`),
  ].join('\n');
}

function ControllerLog({ fakes }: { fakes: FakeDevices }) {
  const [text, setText] = useState(() => describeController(fakes));
  useEffect(() => {
    const timer = setInterval(() => setText(describeController(fakes)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fakes]);
  return <Text style={styles.log}>{text}</Text>;
}

function ButtonGroup({ title, actions }: { title: string; actions: Record<string, () => void> }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {Object.entries(actions).map(([label, onPress]) => (
        <Pressable key={label} role="button" style={styles.button} onPress={onPress}>
          <Text style={styles.text}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

type Props = {
  fakes: FakeDevices;
  scenarioName: ScenarioName | null;
  onLaunch: (name: ScenarioName) => void;
};

/** Switches the fakes and shows what the controller received. */
export function ControlPanel({ fakes, scenarioName, onLaunch }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const scenarioNames = Object.keys(SCENARIOS) as ScenarioName[];
  const scenarioActions = Object.fromEntries(scenarioNames.map((name) => [name, () => onLaunch(name)]));

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <ControllerLog fakes={fakes} />
          {Object.entries(getPanelActions(fakes)).map(([title, actions]) => (
            <ButtonGroup key={title} title={title} actions={actions} />
          ))}
          <ButtonGroup
            title={`Relaunch in a scenario (now ${scenarioName ?? 'default'})`}
            actions={scenarioActions}
          />
        </ScrollView>
      )}
      <Pressable role="button" style={[styles.button, styles.handle]} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.text}>{isOpen ? 'Hide' : 'Fakes'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 120, left: 4 },
  panel: { position: 'absolute', top: 0, left: 0, right: 0, height: '42%', backgroundColor: '#000000E6' },
  content: { gap: 10, padding: 12, paddingTop: 56, paddingLeft: 68 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', color: '#A9A5C6', fontSize: 12 },
  button: { borderRadius: 8, backgroundColor: '#45406B', padding: 9 },
  text: { color: 'white', fontSize: 12 },
  log: { minHeight: 120, color: '#7CF5B0', fontSize: 11 },
});
