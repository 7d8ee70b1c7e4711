import type { NearbyController } from '@seamlight/core';
import Shirt from 'lucide-react-native/icons/shirt';
import { Button } from '~/components/Button';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Spinner } from '~/components/Spinner';
import { Text } from '~/components/Text';
import { useConnection, useSettings } from '~/store/context';
import { SignalStrength } from './SignalStrength';

const ID_SUFFIX_LENGTH = 4;

type Props = { controllers: NearbyController[]; isScanning: boolean; onChosen: () => void };

export function ControllerChooser({ controllers, isScanning, onChosen }: Props) {
  const chooseController = useConnection((state) => state.chooseController);
  const listControllers = useConnection((state) => state.listControllers);
  const lastControllerId = useSettings((state) => state.lastControllerId);

  /** Every LEDLINK controller has the same name, so the end of the id tells them apart. */
  function getSubtitle({ id, name }: NearbyController) {
    if (id === lastControllerId) return 'Last used';
    if (controllers.filter((other) => other.name === name).length === 1) return undefined;
    return `Ends in ${id.replace(/\W/g, '').slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
  }

  return (
    <>
      <Text color="mutedForeground">
        {controllers.length > 0 || isScanning
          ? 'Other people’s jackets show up here too. Hold your phone next to yours: it will have the strongest signal.'
          : 'None found. Check that your jacket is switched on and close by.'}
      </Text>
      {controllers.length > 0 && (
        <RowGroup>
          {controllers.map((controller) => (
            <Row
              key={controller.id}
              icon={Shirt}
              tint="purple"
              title={controller.name}
              subtitle={getSubtitle(controller)}
              trailing={<SignalStrength rssi={controller.rssi} />}
              onPress={() => {
                chooseController(controller.id);
                onChosen();
              }}
            />
          ))}
        </RowGroup>
      )}
      {isScanning ? (
        <Spinner label="Searching…" />
      ) : (
        <Button label="Search again" variant="subtle" onPress={listControllers} />
      )}
    </>
  );
}
