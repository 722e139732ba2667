import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/services/crash-reports';

startCrashReports();
registerRootComponent(App);
