import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Sheet } from '~/components/Sheet';
import type { TabParamList } from '~/navigation/routes';
import { actAndSettle } from './time';

type Name = string | RegExp;

/** Queries the open modal or sheet if there is one, because it takes every touch on a phone. */
function getTopLayer() {
  const layer = screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_queryByType(Sheet);
  return layer ? within(layer) : screen;
}

export function getControl(role: string, name: Name) {
  return getTopLayer().getByRole(role, { name });
}

export async function pressControl(role: string, name: Name): Promise<void> {
  const control = getControl(role, name);
  await actAndSettle(() => fireEvent.press(control));
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export async function chooseOptions(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('radio', name);
}

export async function openTab(name: keyof TabParamList): Promise<void> {
  await pressControl('tab', name);
}

export async function fillField(label: Name, text: string): Promise<void> {
  const field = getTopLayer().getByLabelText(label);
  await actAndSettle(() => fireEvent.changeText(field, text));
}

export async function moveSlider(label: string, value: number): Promise<void> {
  const slider = within(getControl('adjustable', label)).UNSAFE_getByType(Slider);
  await actAndSettle(() => fireEvent(slider, 'valueChange', value));
}

/** Does what a screen reader does when its user picks one of the control's declared actions. */
export async function performAccessibilityAction(
  role: string,
  name: Name,
  actionName: string,
): Promise<void> {
  const control = getControl(role, name);
  const actions: { name: string }[] = control.props.accessibilityActions ?? [];
  if (!actions.some((action) => action.name === actionName)) {
    throw new Error(`The control with name=${name} does not declare actionName=${actionName}`);
  }
  await actAndSettle(() => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}
