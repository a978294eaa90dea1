import { registerRootComponent } from 'expo';
import { createElement, useState } from 'react';
import { App } from './src/App';
import { saveBackgroundStop } from './src/screens/deviceNotifications/timerStops';
import { createNativeDeviceServices } from './src/services/native/nativeDeviceServices';
import { listenToNotificationEvents } from './src/services/native/notificationEvents';

// Registered outside React: Android delivers a notification's action without mounting the app.
listenToNotificationEvents(stop => saveBackgroundStop(createNativeDeviceServices(), stop));

function Root() {
  const [deviceServices] = useState(createNativeDeviceServices);
  return createElement(App, { deviceServices });
}

registerRootComponent(Root);
