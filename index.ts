import { registerRootComponent } from 'expo';
import { registerWidget } from '@/services/widget/widget';
import { App } from './App';

registerRootComponent(App);
registerWidget();
