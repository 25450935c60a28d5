import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { SaletaApp } from './src/SaletaApp';
import { createServices } from './src/services/services';

const services = createServices();

registerRootComponent(() => <SaletaApp services={services} />);
