import { Text } from '~/components/Text';
import { useOutput, useSignals } from '~/store/context';
import { BikeButton } from './BikeButton';

export function BrakeButton() {
  const isBrakeHeld = useSignals((state) => state.isBrakeHeld);
  const pressBrake = useSignals((state) => state.pressBrake);
  const releaseBrake = useSignals((state) => state.releaseBrake);
  const isLit = useOutput(({ output }) => output.isBraking);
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
        {isLit && !isBrakeHeld ? 'Slowing down' : 'Hold'}
      </Text>
    </BikeButton>
  );
}
