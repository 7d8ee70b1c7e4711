import { registerRootComponent } from 'expo';
import { App } from '~/App';
import { createDevices } from '~/devices/create-devices';

const devices = createDevices();

registerRootComponent(() => <App devices={devices} />);
