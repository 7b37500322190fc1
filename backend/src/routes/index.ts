import { administratorRoutes } from './administrators';
import { authRoutes } from './auth';
import { calendarRoutes } from './calendar';
import { deviceRoutes } from './devices';
import { healthRoutes } from './health';
import { kioskRoutes } from './kiosk';
import { reportRoutes } from './reports';
import { roomEventRoutes } from './room-events';
import { roomRoutes } from './rooms';
import { settingsRoutes } from './settings';

export const apiRoutes = [
  healthRoutes,
  authRoutes,
  administratorRoutes,
  settingsRoutes,
  roomRoutes,
  deviceRoutes,
  kioskRoutes,
  calendarRoutes,
  reportRoutes,
  roomEventRoutes,
];
