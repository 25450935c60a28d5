import '@expo/metro-runtime';
import { SaletaApp } from '@saleta/mobile/src/SaletaApp';
import { createServices } from '@saleta/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { TestCardForm } from './TestCardForm';

const services = createServices(TestCardForm);

registerRootComponent(() => <SaletaApp services={services} />);
