import { Text } from '~/components/Text';
import { useRide, useSignals } from '~/store/context';
import { BikeButton } from './BikeButton';

export function BrakeButton() {
  const isBrakeHeld = useSignals((state) => state.isBrakeHeld);
  const pressBrake = useSignals((state) => state.pressBrake);
  const releaseBrake = useSignals((state) => state.releaseBrake);
  const isAutoBraking = useRide((state) => state.isAutoBraking);
  const isLit = isBrakeHeld || isAutoBraking;
  const color = isLit ? 'brake' : 'white';

  return (
    <BikeButton
      label="Brake"
      isActive={isBrakeHeld}
      className={`flex-[7] ${isLit ? 'border-brake bg-white' : 'border-danger bg-brake'}`}
      onPressIn={pressBrake}
      onPressOut={releaseBrake}
    >
      <Text variant="title" color={color} isScaleCapped>
        {isLit ? 'Braking' : 'Brake'}
      </Text>
      <Text variant="chip" color={color} isScaleCapped>
        {isAutoBraking && !isBrakeHeld ? 'Slowing down' : 'Hold'}
      </Text>
    </BikeButton>
  );
}
