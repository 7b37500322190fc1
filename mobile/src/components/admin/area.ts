export { AdminLayout, AdminStart } from './admin-layout';
export { AdminTabs } from './admin-tabs';
export { SetupScreen } from './account/setup-screen';
export { SignInScreen } from './account/sign-in-screen';
export { DevicesScreen } from './devices/devices-screen';
export { RoomsScreen } from './rooms/rooms-screen';
export { SettingsScreen } from './settings/settings-screen';
export { ReportsScreen } from '../reports/reports-screen';
