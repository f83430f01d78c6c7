import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { EXPO_SERVICES } from '@/services/expo/services';
import type { Services } from '@/services/services';
import { recorderInputModule } from './modules/recorder-input';

const services: Services = { ...EXPO_SERVICES, recorderInput: recorderInputModule };

registerRootComponent(() => createElement(App, { services }));
