// Builds the iOS and Android JavaScript bundles, which catches imports that only the web accepts.
import { runExpo } from './expo.js';

// The Hermes compiler has no build for Linux on Arm.
runExpo('export', '--platform', 'ios', '--platform', 'android', '--no-bytecode');
