import type { DeviceServices } from '../services/deviceServices';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServices');
